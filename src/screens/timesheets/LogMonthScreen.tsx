import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { SelectField } from '@/components/primitives/Select';
import { EmptyState } from '@/components/primitives/States';
import { monthOf } from '@/helpers/calendar/days';
import { formatMonth } from '@/helpers/format/dates';
import { monthsIn, type GridDraft } from '@/helpers/rules/monthDraft';
import { loggableMonths, whyNothingCanBeLogged } from '@/helpers/rules/timesheets';
import { takesWorklist } from '@/helpers/rules/worklistDraft';
import { useAgreement } from '@/hooks/agreements';
import { useGridDraft, useOtherUnsentMonth, useWorklist } from '@/hooks/monthDraft';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { useMonthTotals } from '@/hooks/timesheets';
import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { MonthTotal } from '@/types/timesheets';
import { MonthForm } from './MonthForm';
import { WorklistImport } from './WorklistImport';

const title = 'Log a month';

interface Props {
  agreement: Agreement & { today: Day };
  totals: MonthTotal[];
  askedMonth: string | undefined;
  draft: GridDraft;
  keep: (draft: GridDraft) => void;
}

function LogMonth({ agreement, totals, askedMonth, draft, keep }: Props): ReactNode {
  const go = useGo();
  const { today } = agreement;
  const months = loggableMonths(agreement, today);
  const [month, setMonth] = useState(() => {
    const [latest = monthOf(today), previous] = months;
    const isPreviousEmpty = !totals.some(
      (total) => total.month === previous || total.month === latest,
    );
    const likely = [askedMonth, monthsIn(draft)[0], isPreviousEmpty ? previous : undefined];
    return likely.find((one) => one && months.includes(one)) ?? latest;
  });
  const worklist = useWorklist(agreement, today, draft, (filled, inFile) => {
    keep(filled);
    if (!inFile.includes(month)) setMonth(inFile[0] ?? month);
  });
  const next = useOtherUnsentMonth(agreement, month, draft, keep);

  return (
    <MonthForm
      agreement={agreement}
      month={month}
      totals={totals}
      draft={draft}
      keep={keep}
      fromFile={worklist.filled?.draft}
      onDiscarded={worklist.close}
      onSubmitted={() => (next ? setMonth(next) : go.back())}
    >
      {months.length > 1 && (
        <SelectField
          label="Month"
          options={Object.fromEntries(months.map((one) => [one, formatMonth(one)]))}
          value={month}
          onChange={setMonth}
        />
      )}
      {takesWorklist(agreement) && <WorklistImport {...worklist} pay={agreement} />}
      {next && (
        <Notice message={`${formatMonth(next)} also has work that is not submitted yet.`}>
          <Button kind="link" label={`Open ${formatMonth(next)}`} onPress={() => setMonth(next)} />
        </Notice>
      )}
    </MonthForm>
  );
}

export default function LogMonthScreen({ route }: ScreenProps<'LogMonth'>): ReactNode {
  const go = useGo();
  const { id, month } = route.params;
  const remote = useAgreement({ params: { id } });
  const totals = useMonthTotals({ params: { id } });
  const [draft, keep] = useGridDraft(id);
  const agreement = remote.data;
  if (!agreement || !totals.data || !draft)
    return <PendingScreen title={title} onBack={go.back} remote={agreement ? totals : remote} />;
  const blocker = whyNothingCanBeLogged(agreement, agreement.today);
  return blocker ? (
    <Screen title={title} onBack={go.back}>
      <EmptyState icon="clock" title="Nothing to log" message={blocker} />
    </Screen>
  ) : (
    <LogMonth
      key={`${id} ${month}`}
      agreement={agreement}
      totals={totals.data.months}
      askedMonth={month}
      draft={draft}
      keep={keep}
    />
  );
}
