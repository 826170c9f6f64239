import * as z from 'zod';
import type { PersonName, RegistryRecord } from '@/types/outsideRecords';

const timeoutMilliseconds = 15_000;
const deactivatedError = '15';

/** The registry writes "--" for nothing. */
const words = z
  .string()
  .nullish()
  .transform((text) => (text === '--' ? '' : (text ?? '').replaceAll('\0', '').trim()));
const name = z.object({ first_name: words, last_name: words });

const provider = z.object({
  number: z.coerce.string(),
  enumeration_type: z.enum(['NPI-1', 'NPI-2']),
  basic: name.extend({
    middle_name: words,
    credential: words,
    organization_name: words,
    status: z.string(),
  }),
  other_names: z.array(name).nullish(),
  taxonomies: z.array(z.object({ desc: words })).nullish(),
});

const reply = z.union([
  z.object({ results: z.array(provider) }),
  // Errors come with HTTP 200.
  z.object({ Errors: z.array(z.object({ number: z.coerce.string() })) }),
]);

const noRecord = { shownName: null, name: null, otherNames: [], specialties: [] };

function toName({ first_name, last_name }: z.infer<typeof name>): PersonName {
  return { first: first_name, last: last_name };
}

function toRecord({ basic, ...rest }: z.infer<typeof provider>): RegistryRecord {
  const isPerson = rest.enumeration_type === 'NPI-1';
  const fullName = [basic.first_name, basic.middle_name, basic.last_name].filter(Boolean).join(' ');
  return {
    // A reactivated record keeps its deactivation date, so only the status counts.
    standing: basic.status !== 'A' ? 'deactivated' : isPerson ? 'person' : 'organisation',
    shownName: isPerson
      ? [fullName, basic.credential].filter(Boolean).join(', ')
      : basic.organization_name,
    name: isPerson ? toName(basic) : null,
    otherNames: (rest.other_names ?? []).map(toName).filter(({ last }) => last !== ''),
    specialties: (rest.taxonomies ?? []).map(({ desc }) => desc).filter(Boolean),
  };
}

/** Asks NPPES, version 2.1 of its API. Throws unless the answer says something about this NPI. */
export async function lookUpNpi(registryUrl: string, npi: string): Promise<RegistryRecord> {
  const url = new URL(registryUrl);
  url.searchParams.set('version', '2.1');
  url.searchParams.set('number', npi);
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMilliseconds) });
  if (!response.ok) throw new Error(`The registry answered with HTTP ${response.status}.`);
  const { data } = reply.safeParse(await response.json().catch(() => null));
  if (!data) throw new Error("The registry's answer is not in the known format.");
  if ('Errors' in data) {
    const codes = data.Errors.map(({ number }) => number);
    if (codes.includes(deactivatedError)) return { ...noRecord, standing: 'deactivated' };
    throw new Error(`The registry answered with error ${codes.join(', ')}.`);
  }
  const record = data.results.find(({ number }) => number === npi);
  return record ? toRecord(record) : { ...noRecord, standing: 'unknown' };
}
