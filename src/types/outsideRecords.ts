import * as z from 'zod';

const personName = z.object({ first: z.string(), last: z.string() });
export type PersonName = z.infer<typeof personName>;

/** What the national provider registry, NPPES, says of an NPI. */
export const registryRecord = z.object({
  standing: z.enum(['person', 'organisation', 'deactivated', 'unknown']),
  /** The name in full, as the registry writes it. */
  shownName: z.string().nullable(),
  name: personName.nullable(),
  otherNames: z.array(personName),
  specialties: z.array(z.string()),
});
export type RegistryRecord = z.infer<typeof registryRecord>;

/** One row of the OIG's List of Excluded Individuals and Entities, LEIE. */
export const exclusionRow = z.object({
  /** The list has no ids, so this is a digest of the fields that tell its rows apart. */
  key: z.string(),
  name: z.string(),
  npi: z.string().nullable(),
  bornOn: z.string().nullable(),
  excludedOn: z.string().nullable(),
  occupation: z.string(),
  place: z.string(),
});
export type ExclusionRow = z.infer<typeof exclusionRow>;
