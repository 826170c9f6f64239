import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { deferred } from '@/components/primitives/deferred';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Text } from '@/components/primitives/Text';
import { photoFrame } from '@/components/verification/photoFrame';
import { pickPhoto } from '@/helpers/device/pickPhoto';
import { itemLabels } from '@/helpers/wording/packets';
import { useUpload } from '@/hooks/files';
import type { SheetControl } from '@/hooks/sheet';
import { useSubmitDocument } from '@/hooks/verification';
import { imageKinds, type PickedFile } from '@/types/files';
import type { OwnItem } from '@/types/verification';

const Viewfinder = deferred(() => import('@/components/verification/Viewfinder'));

const idShot = {
  facing: 'back',
  advice: "Fill the frame with your driver's licence or passport. Every word must be readable.",
  whyNeeded: 'It photographs your ID, so that we can check who you are.',
} as const;

const selfieShot = {
  facing: 'front',
  advice: 'Face the camera in good light, without a hat or sunglasses.',
  whyNeeded: 'A selfie must be taken live, so that nobody can pose as you with a saved photo.',
} as const;

/** Photographs the ID or takes the selfie. Only the ID may come from the library instead. */
export function PhotoSheet({ item, sheet }: { item: OwnItem; sheet: SheetControl }): ReactNode {
  const submit = useSubmitDocument();
  const { upload, problem } = useUpload(imageKinds);
  const { toast } = useFeedback();
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [refusal, setRefusal] = useState<string>();
  const label = itemLabels[item.kind];
  const { advice, ...shot } = item.kind === 'id' ? idShot : selfieShot;

  async function send(picked: PickedFile): Promise<void> {
    setRefusal(undefined);
    const file = await upload(picked);
    if (!file) return;
    const { error } = await submit({ params: { id: item.id }, body: { fileRef: file.fileRef } });
    if (error) return setRefusal(error.message);
    toast('Sent for review');
    sheet.finish();
  }

  if (!sheet.isOpen) return null;
  return (
    <Sheet
      title={label}
      onClose={sheet.close}
      footer={
        photo && (
          <>
            <Notice tone="danger" message={problem ?? refusal} />
            <Button label="Send for review" onPress={() => send(photo)} needsConnection />
            <Button kind="secondary" label="Retake" onPress={() => setPhoto(null)} />
          </>
        )
      }
    >
      <Text color="muted">{advice}</Text>
      {photo ? (
        <Image
          source={{ uri: photo.uri }}
          aria-label="Your photo"
          resizeMode="contain"
          style={photoFrame}
        />
      ) : (
        <Viewfinder
          {...shot}
          onCapture={(uri) => setPhoto({ uri, name: `${label}.jpg` })}
          fallback={
            item.kind === 'id' && (
              <Button
                icon="image"
                label="Choose a photo instead"
                onPress={() => void pickPhoto().then(setPhoto)}
              />
            )
          }
        />
      )}
    </Sheet>
  );
}
