import { Fragment, type ReactNode } from 'react';
import { IconButton } from '@/components/primitives/Button';
import { Card, Divider } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { Section } from '@/components/primitives/Section';
import { Row, Stack } from '@/components/primitives/Stack';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { titleOf } from '@/helpers/format/postingTitle';
import { readPayForm } from '@/helpers/rules/payForm';
import { joinFacts } from '@/helpers/wording/job';
import { formatPay } from '@/helpers/wording/pay';
import { useAccount, useFacility, useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { ListedDraft } from '@/hooks/postingDrafts';
import type { Outcome } from '@/types/remote';

export const deleteDraftQuestion = {
  title: 'Delete this draft?',
  message: 'It is deleted for your colleagues too.',
  confirmLabel: 'Delete draft',
  isDestructive: true,
};

interface Props {
  drafts: ListedDraft[];
  onDelete: (id: string) => Promise<Outcome<unknown>>;
}

/** Postings that were started and not published, to go on with or delete. */
export function DraftList({ drafts, onDelete }: Props): ReactNode {
  const go = useGo();
  const today = useToday();
  const { user } = useAccount();
  const { timeZone } = useFacility();
  const { confirm, report } = useFeedback();

  function describe({ form, savedAt, savedBy, isOnDeviceOnly }: ListedDraft): string {
    const { pay, modalities } = readPayForm(form);
    const by = savedBy && savedBy !== user.email ? ` by ${savedBy}` : '';
    return joinFacts(
      pay ? formatPay({ ...pay, modalities }, today) : 'No rate yet',
      isOnDeviceOnly
        ? 'Saved on this device'
        : `Saved ${formatDaysAgo(dayAt(savedAt, timeZone), today)}${by}`,
    );
  }

  async function remove(id: string): Promise<void> {
    if (await confirm(deleteDraftQuestion)) report(await onDelete(id), 'Draft deleted');
  }

  return (
    <Section title="Unfinished drafts">
      <Card gap="sm">
        {drafts.map((draft, index) => (
          <Fragment key={draft.id}>
            {index > 0 && <Divider />}
            <Row gap="xs">
              <Stack grows>
                <ListRow
                  icon="edit-3"
                  title={titleOf(draft.form)}
                  detail={describe(draft)}
                  onPress={() => go.to('PostJob', { draft: draft.id })}
                />
              </Stack>
              <IconButton
                icon="trash-2"
                color="muted"
                label={`Delete the draft ${titleOf(draft.form)}`}
                onPress={() => void remove(draft.id)}
              />
            </Row>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
