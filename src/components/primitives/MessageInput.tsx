import { useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { fontOf } from '../theme/fonts';
import { useMaxTextScale } from '../theme/textSize';
import { space } from '../theme/tokens';
import { makeStyles, useColors, useIsWide } from '../theme/useTheme';
import { useInputBox } from './inputBox';

interface Props {
  value: string;
  isInvalid: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

/** Grows with its text. At a desk Enter sends, and Shift with Enter starts a new line. */
export function MessageInput({ value, isInvalid, onChange, onSend }: Props): ReactNode {
  const styles = useStyles();
  const outline = useInputBox();
  const colors = useColors();
  const isAtDesk = useIsWide() && Platform.OS === 'web';
  // Only a browser needs telling how tall the text is.
  const [height, setHeight] = useState<number>();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      multiline
      aria-label="Message"
      aria-invalid={isInvalid}
      placeholder="Write a message"
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={useMaxTextScale()}
      value={value}
      onChangeText={onChange}
      onKeyPress={isAtDesk ? sendOnEnter : undefined}
      {...(Platform.OS === 'web' && {
        rows: 1,
        onContentSizeChange: ({ nativeEvent }) => setHeight(nativeEvent.contentSize.height + 2),
      })}
      style={[outline.box, styles.input, value !== '' && { height }, isInvalid && outline.invalid]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 140,
    paddingVertical: space.md,
    fontSize: 16,
    lineHeight: 22,
    color: colors.text,
    ...fontOf(400),
  },
}));
