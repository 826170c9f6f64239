// A time of day is written HH:MM, on a 24-hour clock.

const minutesInADay = 24 * 60;

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** An end that is not after the start is on the next day, so equal times are 24 hours apart. */
export function hoursBetween(start: string, end: string): number {
  return (
    ((minutesOf(end) - minutesOf(start) + minutesInADay) % minutesInADay || minutesInADay) / 60
  );
}

export function plusHours(time: string, hours: number): string {
  return new Date((minutesOf(time) + hours * 60) * 60_000).toISOString().slice(11, 16);
}
