import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import type { SheetControl } from './sheet';
import { useUnloadGuard } from './unloadGuard';

/** A sheet's form is not stored, so a reload asks first while the sheet shows something typed. */
export function useSheetForm<Values extends FieldValues, Output = Values>(
  sheet: SheetControl,
  options: UseFormProps<Values, unknown, Output>,
): UseFormReturn<Values, unknown, Output> {
  const form = useForm(options);
  useUnloadGuard(form.formState.isDirty && sheet.isOpen);
  return form;
}
