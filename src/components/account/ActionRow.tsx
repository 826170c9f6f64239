import type { ReactNode } from 'react';
import { Button } from '../primitives/Button';
import { Icon, type IconName } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { TwoLines } from '../primitives/TwoLines';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => unknown };
}

/** A member, an invitation or a passkey, with the one thing that can be done to it. */
export function ActionRow({ icon, title, detail, action }: Props): ReactNode {
  return (
    <Row gap="md">
      <Icon name={icon} color="accent" />
      <TwoLines text={title} detail={detail} weight={600} />
      {action && (
        <Button {...action} kind="link" spokenLabel={`${action.label}: ${title}`} needsConnection />
      )}
    </Row>
  );
}
