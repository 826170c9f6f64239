import type { ReactNode, Ref } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { Button } from './Button';
import type { Focusable } from './Field';
import { Notice } from './Notice';

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: Ref<Focusable>;
}

interface Props<Values extends FieldValues, Name extends Path<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  children: (binding: Binding<PathValue<Values, Name>>) => ReactNode;
}

/** Ties a control to one field of a form. */
export function Bound<Values extends FieldValues, Name extends Path<Values>, Output>({
  control,
  name,
  children,
}: Props<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return children({
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ref: field.ref,
  });
}

/** A form's failure that belongs to no field. Put it beside the main button. */
export function FormFailure<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  return <Notice tone="danger" message={useFormState({ control }).errors.root?.message} />;
}

interface SubmitProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  label: string;
  onPress: () => Promise<void>;
}

/** A form's main button, under any failure that belongs to no field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  label,
  onPress,
}: SubmitProps<Values, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control });
  return (
    <>
      <FormFailure control={control} />
      <Button label={label} onPress={onPress} isBusy={isSubmitting} needsConnection />
    </>
  );
}
