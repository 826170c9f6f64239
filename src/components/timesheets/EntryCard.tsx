import type { ComponentProps, ReactNode } from 'react';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { formatQuantityOf, formatPrice } from '@/helpers/format/rateKinds';
import { formatWork } from '@/helpers/format/timesheets';
import { entryTransitions } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import { warningLabels } from '@/helpers/wording/timesheets';
import type { Day } from '@/types/fields';
import type { EntryStatus, TimesheetEntry } from '@/types/timesheets';
import { ExclusionNotice } from '../agreements/ExclusionNotice';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { FactLine } from '../primitives/Fact';
import { Notice } from '../primitives/Notice';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const badges: Record<EntryStatus, ComponentProps<typeof Badge>> = {
  submitted: { label: 'Submitted' },
  confirmed: { label: 'Confirmed', tone: 'accent', icon: 'check' },
  disputed: { label: 'Disputed', tone: 'warning' },
  rejected: { label: 'Not paid', tone: 'danger' },
};

interface Props {
  entry: TimesheetEntry;
  today: Day;
  /** Whose work it is, in a list that spans agreements. */
  context?: string;
  /** Buttons, at the card's foot. */
  children?: ReactNode;
}

export function EntryCard({ entry, today, context, children }: Props): ReactNode {
  const {
    status,
    note,
    disputeReason,
    decisionReason,
    claimedQuantity,
    earlierRejection,
    invoice,
  } = entry;
  const isOpen = allows(entryTransitions.confirm, status);
  return (
    <Card gap="sm" testID="entry">
      <Stack gap="none">
        <Row spreads align="flex-start">
          <Text variant="heading">{formatDay(entry.workDate, today)}</Text>
          <Text variant="heading" isTabular>
            {formatMoney(entry.valueCents)}
          </Text>
        </Row>
        <Text color="muted">
          {formatWork(entry)} at {formatPrice(entry)}
        </Text>
      </Stack>
      {context ? <FactLine icon="user" text={context} /> : null}
      {context ? <ExclusionNotice about={entry} /> : null}
      {note ? <FactLine icon="message-square" text={`Radiologist's note: ${note}`} /> : null}
      {status === 'disputed' ? (
        <Notice tone="warning" message={`Reason for the dispute: ${disputeReason}`} />
      ) : (
        disputeReason && <FactLine icon="corner-up-left" text={`Was disputed: ${disputeReason}`} />
      )}
      {decisionReason && <FactLine icon="flag" text={`Operator's decision: ${decisionReason}`} />}
      {claimedQuantity !== null && (
        <FactLine
          icon="scissors"
          text={`Logged as ${formatQuantityOf({ ...entry, quantity: claimedQuantity })}, and reduced by the operator`}
        />
      )}
      <Notice
        tone="warning"
        message={
          earlierRejection &&
          `Logged again after the operator rejected work on this day: ${earlierRejection}`
        }
      />
      {invoice && <FactLine icon="file-text" text={`On invoice ${invoice.number}`} />}
      {entry.warnings.length > 0 && (
        <Row gap="xs" wraps>
          {entry.warnings.map((warning) => (
            <Badge
              key={warning}
              tone={isOpen ? 'warning' : 'neutral'}
              icon="alert-triangle"
              label={warningLabels[warning]}
            />
          ))}
        </Row>
      )}
      <Row spreads wraps>
        <Row gap="xs" wraps>
          <Badge {...badges[status]} />
          {entry.isFlagged && (
            <Badge tone="danger" label={entry.isWithOperator ? 'With the operator' : 'Overdue'} />
          )}
        </Row>
        <Row wraps>{children}</Row>
      </Row>
    </Card>
  );
}
