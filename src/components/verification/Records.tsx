import type { ReactNode } from 'react';
import { formatShortDay } from '@/helpers/format/dates';
import type { ExclusionRow, RegistryRecord } from '@/types/outsideRecords';
import { Card } from '../primitives/Card';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

type Facts = Record<string, string | null | undefined>;

/** Labelled values. Those that are empty are left out. */
export function RecordCard({ title, facts }: { title: string; facts: Facts }): ReactNode {
  return (
    <Card>
      <Text variant="label" level={2}>
        {title}
      </Text>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} gap="none">
            <Text variant="small" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
    </Card>
  );
}

const standings: Record<RegistryRecord['standing'], string> = {
  person: 'Active, a person',
  organisation: 'An organisation, not a person',
  deactivated: 'Deactivated',
  unknown: 'No record. The number is deactivated or was never issued.',
};

export function RegistryCard({ record }: { record: RegistryRecord | null }): ReactNode {
  return (
    <RecordCard
      title="NPI registry"
      facts={{
        Name: record?.shownName,
        Standing: record ? standings[record.standing] : 'The registry has not answered yet.',
        'Other names': record?.otherNames.map(({ first, last }) => `${first} ${last}`).join('; '),
        Specialty: record?.specialties.join('; '),
      }}
    />
  );
}

export function ExclusionCard({ row }: { row: ExclusionRow }): ReactNode {
  return (
    <RecordCard
      title="On the exclusion list"
      facts={{
        Name: row.name,
        Born: row.bornOn ? formatShortDay(row.bornOn) : 'Not given',
        NPI: row.npi,
        Occupation: row.occupation,
        Place: row.place,
        Excluded: row.excludedOn && formatShortDay(row.excludedOn),
      }}
    />
  );
}
