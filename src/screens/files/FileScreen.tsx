import type { ReactNode } from 'react';
import { FileContent } from '@/components/files/FileContent';
import { Button } from '@/components/primitives/Button';
import { PendingScreen } from '@/components/primitives/Screen';
import { ScreenFrame, usePageStyle } from '@/components/primitives/ScreenFrame';
import { Row, Stack } from '@/components/primitives/Stack';
import { printLocalFile, saveLabel, saveLocalFile } from '@/helpers/device/localFiles';
import { useFileInfo, useLocalCopy } from '@/hooks/files';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import type { FileInfo } from '@/types/files';

function Viewer({ file, onBack }: { file: FileInfo; onBack: () => void }): ReactNode {
  const page = usePageStyle('single');
  const copy = useLocalCopy(file);
  const { data } = copy;
  return (
    <ScreenFrame
      title={file.name}
      onBack={onBack}
      footer={
        <Row>
          {file.kind === 'pdf' && (
            <Button
              grows
              kind="secondary"
              icon="printer"
              label="Print"
              isDisabled={!data}
              onPress={() => data && printLocalFile(data)}
            />
          )}
          <Button
            grows
            icon="download"
            label={saveLabel}
            isDisabled={!data}
            onPress={() => data && saveLocalFile(data)}
          />
        </Row>
      }
    >
      <Stack grows style={page}>
        <FileContent kind={file.kind} copy={copy} />
      </Stack>
    </ScreenFrame>
  );
}

export default function FileScreen({ route }: ScreenProps<'File'>): ReactNode {
  const go = useGo();
  const file = useFileInfo({ params: { fileRef: route.params.id } });
  return file.data ? (
    <Viewer file={file.data} onBack={go.back} />
  ) : (
    <PendingScreen title="File" onBack={go.back} remote={file} />
  );
}
