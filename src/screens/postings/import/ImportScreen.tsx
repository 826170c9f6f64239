import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Text } from '@/components/primitives/Text';
import { TableSource } from '@/components/tables/TableSource';
import { makeLocalFile, saveLocalFile } from '@/helpers/device/localFiles';
import { rotaLimits } from '@/helpers/tables/limits';
import { sampleSchedule } from '@/helpers/wording/scheduleImport';
import { useFacility, useToday } from '@/hooks/account';
import { usePostedSchedule } from '@/hooks/cover';
import type { Answers } from '@/hooks/importPlan';
import { useGo } from '@/hooks/navigation';
import { useFacilityFacts } from '@/hooks/postingDrafts';
import { useTableFile } from '@/hooks/tableFile';
import type { Site } from '@/types/postingDrafts';
import type { Rota, RotaRole } from '@/types/tables';
import { ImportPreview, title } from './ImportPreview';

const noSites: Site[] = [];

export default function ImportScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const facility = useFacility();
  const posted = usePostedSchedule({});
  const sites = useFacilityFacts({}).data?.sites ?? noSites;
  // They outlive the file, since mending one of its rows means choosing it again.
  const answers = useState<Answers>({});
  const file = useTableFile<RotaRole, Rota>({
    name: 'schedule',
    limits: rotaLimits,
    sharedRoles: ['shift', 'staff'],
    read: async (bytes, options) =>
      (await import('@/helpers/tables/readRota')).readRota(bytes, today, options),
  });

  if (file.result && !posted.data)
    return <PendingScreen title={title} onBack={go.back} remote={posted} />;
  if (file.result && posted.data) {
    const setting = { facility, sites, posted: posted.data.postings, today };
    return (
      <ImportPreview
        file={file}
        rota={file.result}
        setting={setting}
        answers={answers}
        version={posted.data.version}
      />
    );
  }
  return (
    <Screen title={title} onBack={go.back}>
      <Text>
        Use the spreadsheet that you already keep, as a list, a grid or week blocks. Its open shifts
        become postings, which you check before anything is published.
      </Text>
      <TableSource file={file} />
      <Button
        kind="link"
        icon="download"
        label="Get a sample file"
        onPress={() =>
          saveLocalFile(makeLocalFile('Sample schedule.csv', sampleSchedule(today), 'text/csv'))
        }
      />
    </Screen>
  );
}
