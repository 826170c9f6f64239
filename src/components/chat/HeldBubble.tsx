import type { ReactNode } from 'react';
import type { HeldMessage } from '@/types/outbox';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Bubble } from './Bubble';

interface Props {
  message: HeldMessage;
  onRetry: () => unknown;
  onDelete: () => unknown;
}

/** A message that waits for a connection, or that the server refused. */
export function HeldBubble({ message, onRetry, onDelete }: Props): ReactNode {
  const { body, attachment, refusal } = message;
  const color = refusal ? 'danger' : 'muted';
  return (
    <Bubble
      isOwnSide
      isHeld
      body={body}
      attachment={attachment && <Text weight={600}>{attachment.name}</Text>}
      caption={
        <Stack gap="none" align="flex-end" style={{ maxWidth: '85%' }}>
          <Row gap="xs" role={refusal ? 'alert' : undefined} style={{ maxWidth: '100%' }}>
            <Icon name={refusal ? 'alert-circle' : 'clock'} size={13} color={color} />
            <Text variant="tiny" weight={refusal ? 500 : 400} color={color}>
              {refusal ? `Not sent. ${refusal}` : 'Waiting to send'}
            </Text>
          </Row>
          {refusal ? (
            <Row gap="lg">
              <Button kind="link" label="Delete" spokenLabel="Delete message" onPress={onDelete} />
              <Button kind="link" label="Send again" onPress={onRetry} />
            </Row>
          ) : null}
        </Stack>
      }
    />
  );
}
