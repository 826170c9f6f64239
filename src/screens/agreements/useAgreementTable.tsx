import { useMemo, type ReactNode } from 'react';
import { agreementStanding, formatAgreedDates } from '@/components/agreements/AgreementHeading';
import { RateCell } from '@/components/jobs/RateCell';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Cell } from '@/components/primitives/table/Cell';
import type { Column, TableSpec } from '@/components/primitives/table/columns';
import { typeLabels } from '@/helpers/format/labels';
import { formatCount } from '@/helpers/format/money';
import { formatPattern } from '@/helpers/format/schedule';
import { awaitsSignatureOf, hasTimesheet } from '@/helpers/rules/agreements';
import { rateSortKey } from '@/helpers/rules/sortRows';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { AgreementSummary } from '@/types/agreements';
import type { Day } from '@/types/fields';

const isToSign = (agreement: AgreementSummary): boolean => awaitsSignatureOf(agreement, 'facility');

function NextStep({ agreement }: { agreement: AgreementSummary }): ReactNode {
  const go = useGo();
  const signs = isToSign(agreement);
  if (!signs && !hasTimesheet(agreement)) return null;
  const label = signs ? 'Read and sign' : 'Timesheet';
  return (
    <Button
      kind="link"
      label={label}
      spokenLabel={`${label}: ${agreement.title}`}
      onPress={() => go.to(signs ? 'Agreement' : 'Timesheet', { id: agreement.id })}
    />
  );
}

function columnsOn(today: Day): Column<AgreementSummary>[] {
  return [
    {
      heading: 'Radiologist',
      width: 220,
      cell: ({ radiologistName, title, siteName }) => (
        <Cell text={radiologistName} detail={joinFacts(title, siteName)} />
      ),
      sortBy: ({ radiologistName }) => radiologistName,
      total: (all) => formatCount(all.length, 'agreement'),
    },
    {
      heading: 'Type',
      width: 95,
      isOptional: true,
      cell: ({ type }) => typeLabels[type],
      sortBy: ({ type }) => typeLabels[type],
    },
    {
      heading: 'Rate',
      width: 150,
      cell: (agreement) => <RateCell pay={agreement} today={today} />,
      sortBy: rateSortKey,
    },
    {
      heading: 'Dates',
      width: 160,
      cell: (agreement) => (
        <Cell text={formatAgreedDates(agreement, today)} detail={formatPattern(agreement)} />
      ),
      sortBy: ({ startOn }) => startOn,
    },
    {
      heading: 'Status',
      width: 170,
      cell: (agreement) => (
        <>
          <Badge {...agreementStanding({ agreement, reader: 'facility', today })} />
          {agreement.isExcluded && agreement.status !== 'cancelled' && (
            <Badge tone="danger" icon="alert-circle" label="On the exclusion list" />
          )}
        </>
      ),
      sortBy: (agreement) => agreementStanding({ agreement, reader: 'facility', today }).label,
      total: (all) => all.some(isToSign) && `${all.filter(isToSign).length} to sign`,
    },
    {
      heading: 'Next step',
      width: 130,
      isOptional: true,
      cell: (agreement) => <NextStep agreement={agreement} />,
    },
  ];
}

export function useAgreementTable(): TableSpec<AgreementSummary> {
  const go = useGo();
  const today = useToday();
  return useMemo(
    () => ({ columns: columnsOn(today), onOpen: ({ id }) => go.to('Agreement', { id }) }),
    [go, today],
  );
}
