import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { isTurnOf, standingOf } from '@/helpers/wording/standing';
import { useGo } from '@/hooks/navigation';
import type { Application } from '@/types/applications';
import type { Side } from '@/types/vocabulary';
import { linksOf } from './applicationLinks';

interface Props {
  application: Application;
  reader: Side;
}

export function LinksCard({ application, reader }: Props): ReactNode {
  const go = useGo();
  return (
    <Card gap="xs">
      {linksOf(application, reader).map(({ icon, label, to }) => (
        <ListRow key={label} icon={icon} title={label} onPress={() => go.to(...to)} />
      ))}
    </Card>
  );
}

/** The agreement that waits for the reader's signature, if there is one. */
export function agreementToSign(application: Application, reader: Side): string | null {
  const isDue = application.status === 'accepted' && isTurnOf(reader, standingOf(application));
  return isDue ? application.agreementId : null;
}

export function SignButton({ agreementId }: { agreementId: string }): ReactNode {
  const go = useGo();
  return <Button label="Read and sign" onPress={() => go.to('Agreement', { id: agreementId })} />;
}
