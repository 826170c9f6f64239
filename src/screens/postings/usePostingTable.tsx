import { useMemo } from 'react';
import { RateCell } from '@/components/jobs/RateCell';
import { Badge } from '@/components/primitives/Badge';
import { Row } from '@/components/primitives/Stack';
import { Cell } from '@/components/primitives/table/Cell';
import type { Column, TableSpec } from '@/components/primitives/table/columns';
import { Text } from '@/components/primitives/Text';
import { typeLabels } from '@/helpers/format/labels';
import { formatCount } from '@/helpers/format/money';
import { formatPattern, formatShortSpan } from '@/helpers/format/schedule';
import { countedBy, slotsOf } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { rateSortKey, sumOf } from '@/helpers/rules/sortRows';
import { formatDailyHours } from '@/helpers/wording/days';
import { formatWhere, joinFacts } from '@/helpers/wording/job';
import { formatOpenShare } from '@/helpers/wording/openDays';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { Day } from '@/types/fields';
import { postingStatus, type OwnPosting } from '@/types/postings';
import { StatusBadge } from './StatusBadge';

function columnsOn(today: Day): Column<OwnPosting>[] {
  const openDaysOf = (job: OwnPosting): number | null =>
    job.status === 'open' && countedBy(job) === 'day' ? openSlotsOf(job, today).length : null;

  function formatOpen(job: OwnPosting): string {
    if (job.status !== 'open') return 'None';
    if (countedBy(job) === 'day') return `${openDaysOf(job)} of ${slotsOf(job).length}`;
    return formatOpenShare(job, openSlotsOf(job, today)) ?? 'Ongoing';
  }

  return [
    {
      heading: 'Job',
      width: 210,
      cell: (job) => (
        <Cell
          text={job.title}
          detail={joinFacts(typeLabels[job.type], job.siteName, formatWhere(job))}
        />
      ),
      sortBy: ({ title }) => title,
      total: (jobs) => formatCount(jobs.length, 'posting'),
    },
    {
      heading: 'Rate',
      width: 140,
      cell: (job) => <RateCell pay={job} today={today} />,
      sortBy: rateSortKey,
    },
    {
      heading: 'Dates',
      width: 170,
      cell: (job) => (
        <Cell
          text={formatShortSpan(job, today)}
          detail={joinFacts(formatPattern(job), formatDailyHours(job))}
        />
      ),
      sortBy: ({ startOn }) => startOn,
    },
    {
      heading: 'Status',
      width: 80,
      cell: ({ status }) => <StatusBadge status={status} />,
      sortBy: ({ status }) => postingStatus.options.indexOf(status),
    },
    {
      heading: 'Open days',
      width: 105,
      isNumeric: true,
      isOptional: true,
      cell: formatOpen,
      sortBy: openDaysOf,
      total(jobs) {
        const ongoing = jobs.filter((job) => job.status === 'open' && openDaysOf(job) === null);
        return (
          <Cell
            text={formatCount(sumOf(jobs, openDaysOf), 'day')}
            detail={ongoing.length > 0 && `and ${ongoing.length} ongoing`}
          />
        );
      },
    },
    {
      heading: 'Applicants',
      width: 110,
      isNumeric: true,
      cell: ({ applicantCount, newApplicantCount }) => (
        <Row>
          {newApplicantCount > 0 && <Badge tone="warning" label={`${newApplicantCount} new`} />}
          <Text variant="label" weight={400} isTabular>
            {applicantCount}
          </Text>
        </Row>
      ),
      sortBy: ({ applicantCount }) => applicantCount,
      total: (jobs) => sumOf(jobs, ({ applicantCount }) => applicantCount),
    },
  ];
}

export function usePostingTable(): TableSpec<OwnPosting> {
  const go = useGo();
  const today = useToday();
  return useMemo(
    () => ({ columns: columnsOn(today), onOpen: ({ id }) => go.to('Applicants', { id }) }),
    [go, today],
  );
}
