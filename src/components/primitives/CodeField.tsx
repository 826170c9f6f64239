import type { ReactNode, Ref } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { codeLength } from '@/types/signIn';
import { fontOf } from '../theme/fonts';
import { radius } from '../theme/tokens';
import { makeStyles, useColors } from '../theme/useTheme';
import { Field } from './Field';

interface Props {
  error?: string;
  hint?: string | null;
  onChange: (code: string) => void;
  onFilled: (code: string) => void;
  ref?: Ref<OtpInputRef>;
}

export function CodeField({ error, hint, onChange, onFilled, ref }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Code" error={error} hint={hint}>
      <OtpInput
        ref={ref}
        numberOfDigits={codeLength}
        type="numeric"
        hideStick
        focusColor={useColors().accent}
        onTextChange={onChange}
        onFilled={onFilled}
        textInputProps={{ accessibilityLabel: 'Code' }}
        theme={{ pinCodeContainerStyle: styles.box, pinCodeTextStyle: styles.digit }}
      />
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: '15%',
    height: 56,
    borderRadius: radius.control,
    borderColor: colors.inputEdge,
    backgroundColor: colors.surface,
  },
  digit: { fontSize: 22, color: colors.text, ...fontOf(600) },
}));
