import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatList } from '@/helpers/format/labels';
import { countedBy } from '@/helpers/rules/cover';
import { coverRuns, type CoverRun } from '@/helpers/rules/coverRuns';
import type { Covered } from '@/helpers/rules/openDays';
import { formatSlot, formatSlots } from '@/helpers/wording/days';
import { joinFacts } from '@/helpers/wording/job';
import type { PostingCover } from '@/types/cover';
import type { Day } from '@/types/fields';
import { Badge } from '../primitives/Badge';
import { Button } from '../primitives/Button';
import { Card } from '../primitives/Card';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props {
  job: Covered;
  cover: PostingCover;
  today: Day;
}

const runsAtATime = 8;
const hireNotes = {
  awaitingSignatures: ' (to sign)',
  signed: '',
  ended: ' (ended)',
  cancelled: '',
};

function formatPeople({ hires, offers }: CoverRun): string {
  return joinFacts(
    ...hires.map(({ radiologistName, status }) => radiologistName + hireNotes[status]),
    offers.length > 0 && `Offered to ${formatList(offers.map((offer) => offer.radiologistName))}`,
  );
}

function RunBadge({ openCount, hires, isShared }: CoverRun & { isShared: boolean }): ReactNode {
  if (openCount > 0)
    return <Badge tone="warning" label={isShared ? `${openCount} open` : 'Open'} />;
  return hires.length > 0 ? (
    <Badge tone="accent" icon="check" label="Covered" />
  ) : (
    <Badge label="Not covered" />
  );
}

/** Who covers each day of a posting, and what is open. Neighbouring days that stand alike share a row. */
export function CoverCard({ job, cover, today }: Props): ReactNode {
  const [runCount, setRunCount] = useState(runsAtATime);
  const runs = coverRuns(job, cover, today);
  // A long job opens on its present, with the past a tap away.
  const [showsPast, setShowsPast] = useState(runs.length <= runsAtATime || job.endOn === null);
  const current = showsPast ? runs : runs.filter(({ slots }) => (slots.at(-1) ?? '') >= today);
  const nameOf = ({ slots }: CoverRun): string =>
    slots.length > 1 ? formatSlots(job, slots, today) : formatSlot(job, slots[0] ?? '', today);
  return (
    <Card testID="coverage">
      {current.length < runs.length && (
        <Button kind="link" label="Show earlier days" onPress={() => setShowsPast(true)} />
      )}
      {current.slice(0, runCount).map((run) => (
        <Row key={run.slots[0]} spreads wraps accessible>
          <Stack gap="none" style={styles.words}>
            <Text weight={600}>{countedBy(job) === 'whole' ? 'The whole job' : nameOf(run)}</Text>
            {formatPeople(run) !== '' && (
              <Text variant="small" color="muted">
                {formatPeople(run)}
              </Text>
            )}
          </Stack>
          <RunBadge {...run} isShared={cover.openings > 1} />
        </Row>
      ))}
      {current.length > runCount && (
        <Button kind="link" label="Show later days" onPress={() => setRunCount(runCount * 3)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 } });
