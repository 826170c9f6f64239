const isObject = (value: unknown): value is Record<string, any> =>
  typeof value === 'object' && value !== null;

/**
 * What `now` no longer has of `before`. Objects may gain fields, and a list of objects may gain
 * items and change its order.
 */
export function losses(before: any, now: any, at: string): string[] {
  const changed = () => [`${at} was ${JSON.stringify(before)}, and is ${JSON.stringify(now)}`];
  if (!isObject(before) || !isObject(now)) return before === now ? [] : changed();
  if (!Array.isArray(before))
    return Object.keys(before).flatMap((key) => losses(before[key], now[key], `${at}.${key}`));
  if (!Array.isArray(now)) return changed();
  if (before.length > 0 && !before.some(isObject))
    return JSON.stringify(before) === JSON.stringify(now) ? [] : changed();

  const unclaimed = [...now];
  return before.flatMap((item, index) => {
    const lostTo = (other: unknown) => losses(item, other, `${at}[${item?.id ?? index}]`);
    const whole = unclaimed.findIndex((other) => lostTo(other).length === 0);
    if (whole < 0) return lostTo(now.find(({ id }) => id && id === item.id) ?? now[index]);
    unclaimed.splice(whole, 1);
    return [];
  });
}
