import type { ComponentProps, ReactNode } from 'react';
import { dayAt } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { otherSide } from '@/helpers/rules/agreements';
import type { Day } from '@/types/fields';
import type { Report, ReportStatus } from '@/types/reports';
import { Badge } from '../primitives/Badge';
import { FactLine } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

const badges: Record<ReportStatus, ComponentProps<typeof Badge>> = {
  open: { label: 'Waiting', tone: 'warning' },
  upheld: { label: 'Upheld', tone: 'danger' },
  dismissed: { label: 'Dismissed' },
};

/** Who was reported, by whom and why. Put it in a card. */
export function ReportSummary({ report, today }: { report: Report; today: Day }): ReactNode {
  const { reporterSide, decisionReason } = report;
  const day = formatDay(dayAt(report.createdAt), today);
  return (
    <Stack gap="xs">
      <Row spreads wraps>
        <Text variant="heading">{report[`${otherSide(reporterSide)}Name`]}</Text>
        <Badge {...badges[report.status]} />
      </Row>
      <Text>{report.reason}</Text>
      <FactLine icon="flag" text={`Reported by ${report[`${reporterSide}Name`]} · ${day}`} />
      <FactLine icon="file-text" text={report.jobTitle} />
      {decisionReason && <FactLine icon="check" text={`Operator's reason: ${decisionReason}`} />}
    </Stack>
  );
}
