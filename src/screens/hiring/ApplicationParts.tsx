import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { formatDates } from '@/helpers/format/schedule';
import { isTurnOf, standingOf } from '@/helpers/wording/standing';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { Application, ApplicationDetail } from '@/types/applications';
import type { Side } from '@/types/vocabulary';
import type { ApplicationLink } from './applicationLinks';
import { linksOf } from './applicationLinks';

interface Props {
  /** A list's row has no `hires`. */
  application: Application & Partial<Pick<ApplicationDetail, 'hires'>>;
  reader: Side;
}

export function LinksCard({ application, reader }: Props): ReactNode {
  const go = useGo();
  const today = useToday();
  const { hires = [] } = application;
  const links = linksOf(application, reader).flatMap((link): ApplicationLink[] =>
    link.to[0] === 'Agreement' && hires.length > 1
      ? hires.map((hire) => ({
          ...link,
          label: `Agreement for ${formatDates(hire, today)}`,
          to: ['Agreement', { id: hire.id }],
        }))
      : [link],
  );
  return (
    <Card gap="xs">
      {links.map(({ icon, label, to }) => (
        <ListRow key={JSON.stringify(to)} icon={icon} title={label} onPress={() => go.to(...to)} />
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
