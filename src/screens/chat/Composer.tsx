import { useRef, useState, type ReactNode } from 'react';
import { AttachButton, SendButton } from '@/components/chat/ComposerButtons';
import { ProgressBar } from '@/components/files/ProgressBar';
import { IconButton } from '@/components/primitives/Button';
import { Icon } from '@/components/primitives/Icon';
import { MessageInput } from '@/components/primitives/MessageInput';
import { Notice } from '@/components/primitives/Notice';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { useOutbox } from '@/hooks/chat';
import { useUpload } from '@/hooks/files';
import { useRemembered, useRememberedText } from '@/hooks/remembered';
import { messageBody } from '@/types/chat';
import { allFileKinds, fileInfo, type PickedFile } from '@/types/files';

const deviceFull = 'This device has no room to hold the message. Free some space and send again.';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const outbox = useOutbox();
  const [text = '', setText] = useRememberedText(`typed-message/${conversationId}`);
  const [attachment, setAttachment] = useRemembered(`attached-file/${conversationId}`, fileInfo);
  const [isDeviceFull, setIsDeviceFull] = useState(false);
  const { upload, progress, problem } = useUpload(allFileKinds);
  // State alone would let a second tap through before the next render.
  const isHolding = useRef(false);

  const { data: body, error } = messageBody.safeParse(text);
  const canSend = body !== undefined && (body !== '' || !!attachment) && progress === null;

  async function send(): Promise<void> {
    if (!canSend || isHolding.current) return;
    isHolding.current = true;
    setText('');
    setAttachment(null);
    setIsDeviceFull(false);
    await outbox.add({ conversationId, body, attachment: attachment ?? undefined }).catch(() => {
      setText(text);
      setAttachment(attachment ?? null);
      setIsDeviceFull(true);
    });
    isHolding.current = false;
  }

  async function attach(picked: PickedFile | null): Promise<void> {
    const file = picked && (await upload(picked));
    if (file) setAttachment(file);
  }

  return (
    <>
      <Notice
        tone="danger"
        message={error?.issues[0]?.message ?? problem ?? (isDeviceFull && deviceFull)}
      />
      {progress !== null && <ProgressBar fraction={progress} />}
      {attachment && (
        <Row>
          <Icon name="paperclip" color="accent" />
          <Text weight={600} numberOfLines={1}>
            {attachment.name}
          </Text>
          <IconButton
            icon="x"
            label={`Remove ${attachment.name}`}
            onPress={() => setAttachment(null)}
          />
        </Row>
      )}
      <Row align="flex-end">
        <AttachButton isDisabled={progress !== null} onPicked={(picked) => void attach(picked)} />
        <MessageInput
          value={text}
          isInvalid={!!error}
          onChange={setText}
          onSend={() => void send()}
        />
        <SendButton isDisabled={!canSend} onPress={() => void send()} />
      </Row>
    </>
  );
}
