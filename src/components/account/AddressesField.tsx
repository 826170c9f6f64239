import type { ReactNode } from 'react';
import { emailInput, TextField, type TextFieldProps } from '../primitives/TextField';

export function AddressesField(field: TextFieldProps): ReactNode {
  return (
    <TextField
      {...field}
      {...emailInput}
      autoComplete="off"
      hint="E-mail addresses, with commas or spaces between them. Every member can post, hire and sign."
    />
  );
}
