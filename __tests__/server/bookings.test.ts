import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { dayFromNow, hire } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function eventsOf({ token }) {
  const reply = await fetch(`${server.url}/api/v1/bookings/calendar`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(reply.headers.get('content-type')).toContain('text/calendar');
  const unfolded = (await reply.text()).replaceAll('\r\n ', '');
  return [...unfolded.matchAll(/^BEGIN:VEVENT\r\n(.*?)\r\nEND:VEVENT/gms)].map(([, event]) =>
    Object.fromEntries(event.split('\r\n').map((line) => line.split(/:(.*)/, 2))),
  );
}

test('booked nights are calendar events with their own times, and keep their ids when cancelled', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const startOn = await dayFromNow(facility, 10);
  const { agreement } = await hire(facility, radiologist, {
    title: 'Nights; CT, MRI',
    startOn,
    endOn: plusDays(startOn, 1),
    dailyStartTime: '21:00',
    dailyEndTime: '07:00',
    dailyStartZone: 'America/Phoenix',
  });
  expect(await radiologist.all('/bookings')).toMatchObject([{ id: agreement.id }]);

  const events = await eventsOf(radiologist);
  const nextDay = plusDays(startOn, 1).replaceAll('-', '');
  expect(events).toHaveLength(2);
  expect(events[0]).toMatchObject({
    UID: `${agreement.id}-${startOn}`,
    DTSTAMP: expect.stringMatching(/^\d{8}T\d{6}Z$/),
    DTSTART: `${nextDay}T040000Z`,
    DTEND: `${nextDay}T140000Z`,
    SUMMARY: String.raw`Nights\; CT\, MRI`,
    STATUS: 'TENTATIVE',
  });

  await radiologist.post(`/agreements/${agreement.id}/cancel`);
  expect(await radiologist.all('/bookings')).toEqual([]);
  expect(await eventsOf(radiologist)).toMatchObject(
    events.map(({ UID }) => ({ UID, STATUS: 'CANCELLED', SEQUENCE: '2' })),
  );
});
