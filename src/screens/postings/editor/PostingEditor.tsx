import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { FormFailure } from '@/components/primitives/Bound';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { useIsLargeText } from '@/components/theme/textSize';
import { useIsWide } from '@/components/theme/useTheme';
import { formatNamedRate } from '@/helpers/format/rateKinds';
import { ratesOf } from '@/helpers/rules/pay';
import { formatUsualBand, unusualRates } from '@/helpers/rules/rates';
import { useUploads } from '@/hooks/files';
import { useGo } from '@/hooks/navigation';
import type { PostingFormState } from '@/hooks/postingDrafts';
import type { Pay } from '@/types/pay';
import type { PostingTerms } from '@/types/postings';
import { MainFields } from './MainFields';
import { MoreDetails } from './MoreDetails';
import { CostLine, PreviewColumn, PreviewSheet, type PreviewKind } from './Preview';

interface Props {
  form: PostingFormState;
  title: string;
  submitLabel: string;
  onSubmit: (terms: PostingTerms) => Promise<void>;
  /** Rates that need no second look, because they are already posted. */
  postedPay?: Pay;
  isLocked?: boolean;
  /** At the right end of the header. */
  status?: ReactNode;
  /** Above the fields. */
  notices?: ReactNode;
  /** Above the main button. */
  reminder?: ReactNode;
  /** Takes the place of the main button until it is settled. */
  obstacle?: ReactNode;
  /** Buttons that matter less than the main one. */
  otherActions?: ReactNode;
}

/** The one screen on which a job is written, with its preview and its cost beside it. */
export function PostingEditor({ form, obstacle, otherActions, ...props }: Props): ReactNode {
  const go = useGo();
  const isWide = useIsWide();
  const isLargeText = useIsLargeText();
  const { confirm } = useFeedback();
  const { isSubmitting } = useFormState({ control: form.control });
  const { isUploading } = useUploads();
  const [preview, setPreview] = useState<PreviewKind>();
  const meantRates = useRef(props.postedPay ? ratesOf(props.postedPay).map(formatNamedRate) : []);

  async function submit(terms: PostingTerms): Promise<void> {
    for (const unusual of unusualRates(terms)) {
      const rate = formatNamedRate(unusual);
      if (meantRates.current.includes(rate)) continue;
      const isMeant = await confirm({
        title: `Is ${rate} right?`,
        message: `Most jobs pay ${formatUsualBand(terms.rateUnit)}. The rate locks once someone applies.`,
        confirmLabel: `Yes, ${rate}`,
        cancelLabel: 'Change it',
      });
      if (!isMeant) return form.setFocus(unusual.rateKind ? `${unusual.rateKind}Rate` : 'rate');
      meantRates.current.push(rate);
    }
    await props.onSubmit(terms);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={props.title}
        onBack={go.back}
        actions={props.status}
        // An obstacle would be out of sight beneath the preview.
        aside={isWide && (obstacle ? <></> : <PreviewColumn onOpen={() => setPreview('job')} />)}
        footer={
          obstacle || (
            <>
              <FormFailure control={form.control} />
              {!isLargeText && props.reminder}
              {!isWide && <CostLine onOpen={() => setPreview('cost')} />}
              <Row align="stretch">
                {!isWide && (
                  <Button kind="secondary" label="Preview" onPress={() => setPreview('job')} />
                )}
                <Button
                  grows
                  label={isUploading ? 'Uploading the file…' : props.submitLabel}
                  onPress={() => form.handleSubmit(submit)()}
                  isBusy={isSubmitting || isUploading}
                  needsConnection
                />
              </Row>
              {isWide && otherActions}
            </>
          )
        }
      >
        {props.notices}
        {/* In the footer, it would leave no room to type above the keyboard. */}
        {isLargeText && props.reminder}
        <MainFields isLocked={props.isLocked ?? false} />
        <MoreDetails />
        {!isWide && otherActions}
      </Screen>
      {preview && <PreviewSheet kind={preview} onClose={() => setPreview(undefined)} />}
    </FormProvider>
  );
}
