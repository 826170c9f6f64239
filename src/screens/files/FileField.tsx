import type { ReactNode } from 'react';
import { DropZone } from '@/components/files/DropZone';
import { ProgressBar } from '@/components/files/ProgressBar';
import { Button, IconButton } from '@/components/primitives/Button';
import { Field, type ControlProps } from '@/components/primitives/Field';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { pickFile } from '@/helpers/device/pickFile';
import { hasPhotoLibrary, pickPhoto } from '@/helpers/device/pickPhoto';
import { formatKinds } from '@/helpers/format/files';
import { useUpload } from '@/hooks/files';
import type { FileInfo, FileKind, PickedFile } from '@/types/files';
import { FileRow } from './FileRow';

interface Props extends ControlProps<FileInfo | null> {
  kinds: readonly FileKind[];
}

/** Uploads a file as soon as it is chosen or dropped. Its value is the stored file. */
export function FileField({ value, onChange, kinds, error, ...field }: Props): ReactNode {
  const { upload, progress, problem } = useUpload(kinds);

  async function take(picked: PickedFile | null): Promise<void> {
    if (!picked || progress !== null) return;
    const file = await upload(picked);
    if (file) onChange(file);
  }

  return (
    <Field hint={`${formatKinds(kinds)}, up to 20 MB.`} {...field} error={problem ?? error}>
      <DropZone onDrop={(picked) => void take(picked)}>
        {progress !== null ? (
          <>
            <Text variant="small" color="muted">
              Uploading…
            </Text>
            <ProgressBar fraction={progress} />
          </>
        ) : value ? (
          <Row>
            <Stack grows>
              <FileRow file={value} />
            </Stack>
            <IconButton icon="x" label={`Remove ${value.name}`} onPress={() => onChange(null)} />
          </Row>
        ) : (
          <Row wraps gap="lg">
            <Button
              kind="link"
              icon="upload"
              label="Choose a file"
              needsConnection
              onPress={() => void pickFile(kinds).then(take)}
            />
            {hasPhotoLibrary && kinds.includes('jpg') && (
              <Button
                kind="link"
                icon="image"
                label="Choose a photo"
                needsConnection
                onPress={() => void pickPhoto().then(take)}
              />
            )}
          </Row>
        )}
      </DropZone>
    </Field>
  );
}
