import { dayAt, plusDays } from '@/helpers/calendar/days';
import type { Client } from './client';
import { hire } from './hiring';

export async function signBoth(facility: Client, radiologist: Client, { id }) {
  await facility.post(`/agreements/${id}/sign`, { typedName: 'Fran Facility' });
  return radiologist.post(`/agreements/${id}/sign`, { typedName: 'Rae Radiologist' });
}

/** Submits 8 hours on the agreement's first day, unless `entry` says otherwise. */
export function logWork(radiologist: Client, agreement, entry = {}) {
  return radiologist.post(`/agreements/${agreement.id}/timesheet-entries`, {
    workDate: agreement.startOn,
    hours: 8,
    ...entry,
  });
}

/** A signed agreement that starts today, so that work can be logged without moving the clock. */
export async function startWork(facility: Client, radiologist: Client, jobChanges = {}) {
  const [{ now }, me] = await Promise.all([facility.get('/demo/clock'), facility.get('/me')]);
  const startOn = dayAt(now, me.facility.timeZone);
  const { agreement } = await hire(facility, radiologist, {
    startOn,
    endOn: plusDays(startOn, 60),
    ...jobChanges,
  });
  return signBoth(facility, radiologist, agreement);
}
