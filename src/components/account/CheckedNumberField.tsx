import type { ReactNode } from 'react';
import type { ZodType } from 'zod';
import { withoutSeparators } from '@/types/accounts';
import { TextField, type TextFieldProps } from '../primitives/TextField';

interface Props extends TextFieldProps {
  digits: number;
  rule: ZodType;
}

/** A number with a check digit. It objects as soon as the last digit is typed, and not before. */
export function CheckedNumberField({ digits, rule, error, ...field }: Props): ReactNode {
  const isComplete = withoutSeparators(field.value).length >= digits;
  const problem = isComplete ? rule.safeParse(field.value).error?.issues[0]?.message : undefined;
  return <TextField {...field} error={problem ?? error} inputMode="numeric" autoComplete="off" />;
}
