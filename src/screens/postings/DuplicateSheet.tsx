import { useState, type ReactNode } from 'react';
import { SchedulePicker, ScheduleSummary } from '@/components/jobs/SchedulePicker';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { IfUnchanged } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatMoney } from '@/helpers/format/money';
import { estimateOf } from '@/helpers/rules/estimate';
import { postingFormOf } from '@/helpers/rules/postingForm';
import { termsOn } from '@/helpers/rules/postings';
import { formatQuantity, joinFacts } from '@/helpers/wording/job';
import { postingChanges } from '@/helpers/wording/jobChanges';
import { formatPay } from '@/helpers/wording/pay';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useStartDraft } from '@/hooks/postingDrafts';
import { useDuplicatePosting } from '@/hooks/postings';
import { useSeen } from '@/hooks/seen';
import type { SheetControl } from '@/hooks/sheet';
import type { Posting } from '@/types/postings';
import type { Schedule } from '@/types/schedule';

/** Publishes the same job again, asking only for its dates. */
export function DuplicateSheet({
  posting,
  sheet,
}: {
  posting: Posting;
  sheet: SheetControl;
}): ReactNode {
  const go = useGo();
  const today = useToday();
  const { toast } = useFeedback();
  const duplicate = useDuplicatePosting();
  const startDraft = useStartDraft();
  const seen = useSeen(posting, postingChanges, sheet.isOpen);
  const [dates, setDates] = useState<Schedule | null>(null);
  const [problem, setProblem] = useState<string>();
  const copy = dates && { ...posting, ...termsOn(dates, posting) };
  const estimate = copy && estimateOf(copy);

  async function publish(): Promise<void> {
    if (!dates) return setProblem('Choose the dates.');
    const { error } = await duplicate({
      params: { id: posting.id },
      body: dates,
      shown: seen.record,
    });
    if (error) return setProblem(error.message);
    sheet.finish();
    toast('Published');
    go.to('Postings');
  }

  async function openInFull(): Promise<void> {
    const draft = copy && (await startDraft({ ...postingFormOf(copy), duplicateOf: posting.id }));
    if (draft?.error) return setProblem(draft.error.message);
    sheet.finish();
    go.to('PostJob', draft ? { draft: draft.data } : { from: posting.id });
  }

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title="Duplicate for new dates"
      onClose={sheet.close}
      footer={
        <IfUnchanged seen={seen} onContinue={() => setProblem(undefined)}>
          <Notice tone="danger" message={problem} />
          <ScheduleSummary value={dates} today={today} />
          <Text variant="small" color="muted" isCentered>
            {joinFacts(
              formatPay(copy ?? posting, today),
              estimate &&
                `${formatMoney(estimate.workCents + estimate.feeCents)} with the fee, for ${formatQuantity(estimate, posting.rateUnit)}`,
            )}
          </Text>
          <Row align="stretch">
            <Button kind="secondary" label="Change more" onPress={openInFull} needsConnection />
            <Button grows label="Publish" onPress={publish} needsConnection />
          </Row>
        </IfUnchanged>
      }
    >
      <SchedulePicker
        value={dates}
        onChange={(picked) => {
          setDates(picked);
          setProblem(undefined);
        }}
        type={posting.type}
        today={today}
        follows={posting}
      />
    </Sheet>
  );
}
