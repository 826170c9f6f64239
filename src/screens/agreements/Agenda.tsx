import { useState, type ReactNode } from 'react';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { Section } from '@/components/primitives/Section';
import { Row } from '@/components/primitives/Stack';
import { plusDays } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { bookedDays } from '@/helpers/rules/bookedDays';
import { countedBy } from '@/helpers/rules/cover';
import { formatDailyHours } from '@/helpers/wording/days';
import { joinFacts } from '@/helpers/wording/job';
import { useToday } from '@/hooks/account';
import { saveCalendar, useBookings } from '@/hooks/bookings';
import { useGo } from '@/hooks/navigation';
import { daysBookedAhead } from '@/types/bookings';

const shownAtFirst = 4;
const shownNext = 20;

/** The radiologist's booked days, soonest first. */
export function Agenda(): ReactNode {
  const go = useGo();
  const today = useToday();
  const { report } = useFeedback();
  const [count, setCount] = useState(shownAtFirst);
  const days = bookedDays(useBookings(), today, plusDays(today, daysBookedAhead));
  if (days.length === 0) return null;
  return (
    <Section title="Coming up">
      <Card testID="agenda">
        {days.slice(0, count).map(({ day, booking }) => (
          <ListRow
            key={booking.id + day}
            title={day === today ? 'Today' : formatDay(day, today)}
            detail={joinFacts(
              countedBy(booking) === 'whole' ? 'First day' : formatDailyHours(booking),
              booking.title,
              booking.siteName ?? booking.facilityName,
            )}
            trailing={
              booking.status === 'awaitingSignatures' && <Badge tone="warning" label="Not signed" />
            }
            onPress={() => go.to('Agreement', { id: booking.id })}
          />
        ))}
        <Row wraps spreads>
          <Button
            kind="link"
            icon="calendar"
            label="Add to calendar"
            needsConnection
            onPress={async () => report(await saveCalendar(), 'Open the file to add your days')}
          />
          {days.length > count && (
            <Button
              kind="link"
              label="Show later days"
              onPress={() => setCount(count + shownNext)}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}
