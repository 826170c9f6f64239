import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SiteTotals, StatusTotals } from '@/components/coverage/CoverageTotals';
import { MonthCalendar } from '@/components/coverage/MonthCalendar';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { SelectField } from '@/components/primitives/Select';
import { Row, Stack } from '@/components/primitives/Stack';
import { EmptyState, Pending } from '@/components/primitives/States';
import { useIsWide } from '@/components/theme/useTheme';
import { monthsBetween } from '@/helpers/calendar/months';
import { periodAround } from '@/helpers/calendar/periods';
import { saveExport } from '@/helpers/client/transferFiles';
import { formatMonth } from '@/helpers/format/dates';
import { shiftsIn, type Shift } from '@/helpers/rules/coverageShifts';
import { siteNameOf } from '@/helpers/rules/coverageTotals';
import { groupedBy } from '@/helpers/rules/groupedBy';
import { useToday } from '@/hooks/account';
import { useCoverage } from '@/hooks/cover';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { coverageRoutes, type DayRange } from '@/types/coverage';
import { day as anyDay, type Day } from '@/types/fields';
import { DayShifts } from './DayShifts';
import { RangePicker } from './RangePicker';

interface ViewProps {
  shifts: Shift[];
  byDay: Map<Day, Shift[]>;
  range: DayRange;
}

const allSites = 'All sites';
const daysAtATime = 10;

function Calendar({ shifts, byDay, range: { from, until } }: ViewProps): ReactNode {
  const today = useToday();
  const [picked, setPicked] = useState<Day>();
  const days = [...byDay.keys()];
  const chosen = picked ?? days.find((day) => day >= today) ?? days[0] ?? from;
  const months = monthsBetween(from, until);
  return months.map((month) => {
    const calendar = (
      <MonthCalendar
        month={month}
        byDay={byDay}
        chosen={chosen}
        today={today}
        onChoose={setPicked}
      />
    );
    return (
      <Row key={month} align="flex-start" gap="lg">
        <Stack grows>
          {months.length > 1 ? <Section title={formatMonth(month)}>{calendar}</Section> : calendar}
        </Stack>
        <Stack style={styles.side}>
          {chosen.startsWith(month) && <DayShifts day={chosen} shifts={byDay.get(chosen)} />}
          {month === months[0] && (
            <Section title="By site">
              <SiteTotals shifts={shifts} />
            </Section>
          )}
        </Stack>
      </Row>
    );
  });
}

function Agenda({ shifts, byDay, range }: ViewProps): ReactNode {
  const today = useToday();
  const [first, setFirst] = useState(range.until < today ? range.from : today);
  const [count, setCount] = useState(daysAtATime);
  const days = [...byDay].filter(([day]) => day >= first);
  return (
    <>
      <SiteTotals shifts={shifts} />
      {days.length < byDay.size && (
        <Button kind="link" label="Show earlier days" onPress={() => setFirst(range.from)} />
      )}
      {days.slice(0, count).map(([day, own]) => (
        <DayShifts key={day} day={day} shifts={own} />
      ))}
      {days.length > count && (
        <Button
          kind="secondary"
          label="Show later days"
          onPress={() => setCount(count + daysAtATime)}
        />
      )}
    </>
  );
}

export default function CoverageScreen({ route }: ScreenProps<'Coverage'>): ReactNode {
  const go = useGo();
  const today = useToday();
  const isWide = useIsWide();
  const Days = isWide ? Calendar : Agenda;
  const { report } = useFeedback();
  const [range, setRange] = useState(
    periodAround(anyDay.safeParse(route.params?.day).data ?? today, 'month'),
  );
  const [site, setSite] = useState<string>();
  const remote = useCoverage({ query: range });
  const { data } = remote;
  const { sites, shifts, byDay } = useMemo(() => {
    const all = data ? shiftsIn(data, range, today) : [];
    const atSite = all.filter(({ posting }) => !site || siteNameOf(posting) === site);
    return {
      sites: [
        ...new Set([site ?? allSites, ...all.map(({ posting }) => siteNameOf(posting))]),
      ].sort(),
      shifts: atSite,
      byDay: groupedBy(
        atSite.filter(({ isScheduled }) => isScheduled),
        ({ day }) => day,
      ),
    };
  }, [data, range, site, today]);

  async function download(): Promise<void> {
    const name = `Coverage ${range.from} to ${range.until}.csv`;
    report(await saveExport(coverageRoutes.csv, name, { ...range, site }), 'Your file is ready');
  }

  return (
    <Screen
      title="Coverage"
      usesWidth
      onBack={isWide ? undefined : go.back}
      onRefresh={remote.refresh}
      actions={
        <Button
          kind="link"
          icon="download"
          label="CSV"
          spokenLabel="Download as CSV"
          onPress={download}
          needsConnection
        />
      }
    >
      <Row wraps align="flex-end" gap="md">
        <RangePicker range={range} onChange={setRange} />
        {(site || sites.length > 2) && (
          <SelectField
            label="Site"
            options={Object.fromEntries([allSites, ...sites].map((name) => [name, name]))}
            value={site ?? allSites}
            onChange={(name) => setSite(name === allSites ? undefined : name)}
            style={styles.site}
          />
        )}
      </Row>
      {!data ? (
        <Pending remote={remote} />
      ) : shifts.length === 0 ? (
        <EmptyState
          icon="calendar"
          title="No shifts in these days"
          message="Open, offered and hired shifts show here, with what they cost."
          action={<Button label="Import a schedule" onPress={() => go.to('ImportSchedule')} />}
        />
      ) : (
        <>
          <StatusTotals shifts={shifts} />
          <Days key={range.from + range.until} shifts={shifts} byDay={byDay} range={range} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ side: { width: 280 }, site: { flexGrow: 1, flexBasis: 200 } });
