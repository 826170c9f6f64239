import { addresses, type Destination } from '@/types/addresses';

export function addressOf(...[name, params]: Destination): string {
  const { id, ...query } = params ?? {};
  const path = addresses[name].replace(':id', encodeURIComponent(id ?? ''));
  const given = Object.entries(query).filter((entry): entry is [string, string] => !!entry[1]);
  return given.length > 0 ? `${path}?${new URLSearchParams(given).toString()}` : path;
}
