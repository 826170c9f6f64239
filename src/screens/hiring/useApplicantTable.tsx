import { useMemo } from 'react';
import { FitBadges } from '@/components/hiring/Applicant';
import { PacketBadge } from '@/components/hiring/PacketBadge';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { Badge } from '@/components/primitives/Badge';
import { Row } from '@/components/primitives/Stack';
import { Cell } from '@/components/primitives/table/Cell';
import type { Column, TableSpec } from '@/components/primitives/table/columns';
import { Text } from '@/components/primitives/Text';
import { dayAt } from '@/helpers/calendar/days';
import { formatDaysAgo } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { formatAppliedDays } from '@/helpers/wording/offerDays';
import { formatStanding, isTurnOf, standingOf } from '@/helpers/wording/standing';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { Application } from '@/types/applications';
import type { Day } from '@/types/fields';
import { ApplicantActions } from './ApplicantActions';

const waits = (application: Application): boolean => isTurnOf('facility', standingOf(application));

function columnsOn(today: Day, newIds: string[]): Column<Application>[] {
  return [
    {
      heading: 'Radiologist',
      width: 190,
      cell: ({ radiologist, createdAt, job, note }) => (
        <>
          <Cell
            text={radiologist.fullName}
            detail={`Applied ${formatDaysAgo(dayAt(createdAt, job.timeZone), today)}`}
          />
          {note !== '' && (
            <Text variant="small" numberOfLines={2} ellipsizeMode="tail">
              {note}
            </Text>
          )}
        </>
      ),
      sortBy: ({ radiologist }) => radiologist.fullName,
      total: (all) => formatCount(all.length, 'applicant'),
    },
    {
      heading: 'Days',
      width: 110,
      cell: (application) => formatAppliedDays(application, today) ?? 'The whole job',
      // Most days first.
      sortBy: ({ days, weekdays }) => -((days ?? weekdays)?.length ?? Number.MAX_SAFE_INTEGER),
    },
    {
      heading: 'Credentials',
      width: 140,
      cell: (application) => (
        <Row wraps gap="xs">
          <PacketBadge status={application.radiologist.packetStatus} />
          <FitBadges application={application} />
        </Row>
      ),
    },
    {
      heading: 'Status',
      width: 130,
      cell: (application) => (
        <>
          {newIds.includes(application.id) && <Badge tone="warning" icon="bell" label="New" />}
          <StandingBadge application={application} reader="facility" />
        </>
      ),
      sortBy: (application) => (waits(application) ? '' : formatStanding(application, 'facility')),
      total: (all) => all.some(waits) && `${all.filter(waits).length} waiting for you`,
    },
    {
      heading: 'Next step',
      width: 140,
      cell: (application) => <ApplicantActions application={application} />,
    },
  ];
}

export function useApplicantTable(newIds: string[]): TableSpec<Application> {
  const go = useGo();
  const today = useToday();
  return useMemo(
    () => ({ columns: columnsOn(today, newIds), onOpen: ({ id }) => go.to('Application', { id }) }),
    [go, today, newIds],
  );
}
