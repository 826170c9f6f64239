import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { fontOf } from '../theme/fonts';
import { useMaxTextScale } from '../theme/textSize';
import { radius } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

interface Props {
  /** For screen readers. The grid's headings label it for the eye. */
  label: string;
  hint: string | null;
  value: string;
  onChange: (text: string) => void;
  height: number;
  isChanged: boolean;
  isInvalid: boolean;
  isLocked: boolean;
}

/** A number in a grid. */
export function CellInput({
  label,
  hint,
  height,
  isChanged,
  isInvalid,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={isInvalid}
      accessibilityHint={hint ?? undefined}
      inputMode="decimal"
      maxLength={8}
      selectTextOnFocus
      readOnly={props.isLocked}
      maxFontSizeMultiplier={useMaxTextScale()}
      value={props.value}
      onChangeText={props.onChange}
      style={[styles.input, { height }, isChanged && styles.changed, isInvalid && styles.invalid]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    width: '100%',
    padding: 0,
    borderWidth: 1,
    borderRadius: radius.badge,
    borderColor: colors.inputEdge,
    color: colors.text,
    textAlign: 'center',
    fontSize: 16,
    ...fontOf(400),
  },
  changed: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  invalid: { borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
