import { use, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fontOf } from '../theme/fonts';
import { useIsLargeText, useMaxTextScale } from '../theme/textSize';
import { space } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Field, type ControlProps } from './Field';
import { useInputBox } from './inputBox';
import { KeepInViewContext } from './keepInView';
import { Row } from './Stack';

export interface TextFieldProps
  extends ControlProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  /** Large and bold, for a rate. */
  isProminent?: boolean;
  /** Sits to the right of the input, such as a choice of unit. */
  accessory?: ReactNode;
}

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function TextField({
  label,
  hint,
  error,
  ref,
  style,
  onChange,
  isProminent,
  isInline,
  accessory,
  ...input
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const outline = useInputBox();
  const field = useRef<TextInput>(null);
  const keepInView = use(KeepInViewContext);
  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      ref={ref}
      style={style}
      isInline={isInline}
      onFocus={() => field.current?.focus()}
    >
      <Row wraps={Boolean(accessory)}>
        <TextInput
          ref={field}
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint ?? undefined}
          maxFontSizeMultiplier={useMaxTextScale()}
          placeholderTextColor={colors.muted}
          onChangeText={onChange}
          {...input}
          onFocus={(event) => {
            if (input.multiline) keepInView(field.current);
            input.onFocus?.(event);
          }}
          style={[
            outline.box,
            styles.input,
            { color: colors.text },
            input.multiline && styles.multiline,
            isProminent && styles.prominent,
            isProminent && isLargeText && styles.wholeLine,
            input.readOnly && outline.locked,
            error !== undefined && outline.invalid,
          ]}
        />
        {accessory}
      </Row>
    </Field>
  );
}

/** With less room than this, or under large text, an accessory moves below the input. */
const roomForARate = 168;

const styles = StyleSheet.create({
  // Mobile Safari zooms the page when an input's text is under 16 points.
  input: { flex: 1, minWidth: 0, fontSize: 16, ...fontOf(400) },
  // Past this height it scrolls its own text, which keeps the caret in view.
  multiline: { minHeight: 96, maxHeight: 160, paddingVertical: space.md, textAlignVertical: 'top' },
  prominent: { flexBasis: roomForARate, fontSize: 22, ...fontOf(700) },
  wholeLine: { minWidth: '100%' },
});
