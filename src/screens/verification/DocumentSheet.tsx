import { useIsFocused } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Bound, FormFailure } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { DateField } from '@/components/primitives/DateField';
import { useFeedback } from '@/components/primitives/Feedback';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { expiryProblem } from '@/helpers/rules/licences';
import { fileKindsFor } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import { useNow, useToday } from '@/hooks/account';
import { useUploads } from '@/hooks/files';
import { readingResolver, showFailure } from '@/hooks/forms';
import type { SheetControl } from '@/hooks/sheet';
import { useStoredForm } from '@/hooks/storedForm';
import { useSubmitDocument } from '@/hooks/verification';
import { day } from '@/types/fields';
import { fileInfo } from '@/types/files';
import { missingFile, type OwnItem, type Submission } from '@/types/verification';
import { FileField } from '../files/FileField';

const documentForm = z.object({ file: fileInfo.nullable(), expiresOn: day.nullable() });
type Values = z.infer<typeof documentForm>;

export function DocumentSheet({ item, sheet }: { item: OwnItem; sheet: SheetControl }): ReactNode {
  const submitDocument = useSubmitDocument();
  const { toast } = useFeedback();
  const now = useNow();
  const today = useToday();
  const { isUploading } = useUploads();
  const form = useForm<Values, unknown, Submission>({
    defaultValues: { file: null, expiresOn: item.submittedExpiresOn },
    resolver: readingResolver<Values, Submission>(({ file, expiresOn }) => {
      const badExpiry = item.licenceState && expiryProblem(item.licenceState, expiresOn, now);
      if (file && !badExpiry)
        return { value: { fileRef: file.fileRef, expiresOn: expiresOn ?? undefined } };
      return {
        errors: [
          ...(file ? [] : [{ field: 'file', message: missingFile }]),
          ...(badExpiry ? [{ field: 'expiresOn', message: badExpiry }] : []),
        ],
      };
    }),
  });
  const forget = useStoredForm(form, `document/${item.id}`, documentForm);
  const submit = form.handleSubmit(async (body) => {
    const { error } = await submitDocument({ params: { id: item.id }, body });
    if (error) return showFailure(form, error, { fileRef: 'file' });
    toast('Sent for review');
    sheet.finish();
    await forget();
  });

  // The chosen file opens on another screen, which the sheet must not cover.
  if (!useIsFocused() || !sheet.isOpen) return null;
  return (
    <Sheet
      title={formatItemName(item)}
      onClose={sheet.close}
      footer={
        <>
          <FormFailure control={form.control} />
          <Button
            label="Send for review"
            onPress={submit}
            isDisabled={isUploading}
            needsConnection
          />
        </>
      }
    >
      {item.status === 'verified' && (
        <Text color="muted">The current one stands until the new one is approved.</Text>
      )}
      <Bound control={form.control} name="file">
        {(field) => <FileField {...field} label="Document" kinds={fileKindsFor(item.kind)} />}
      </Bound>
      {item.licenceState && (
        <Bound control={form.control} name="expiresOn">
          {(field) => <DateField {...field} label="Expiry date" today={today} minDay={today} />}
        </Bound>
      )}
    </Sheet>
  );
}
