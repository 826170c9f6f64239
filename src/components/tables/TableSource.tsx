import { useState, type ReactNode } from 'react';
import type { TableFile } from '@/types/tables';
import { DropZone } from '../files/DropZone';
import { ProgressBar } from '../files/ProgressBar';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { TextField } from '../primitives/TextField';

/** Pick, drop or paste a table. */
export function TableSource<Role extends string>({ file }: { file: TableFile<Role> }): ReactNode {
  const [pasted, setPasted] = useState<string>();
  return (
    <Stack gap="sm">
      <DropZone onDrop={(dropped) => void file.open(dropped)}>
        {file.progress === undefined ? (
          <Row wraps gap="lg">
            <Button kind="link" icon="upload" label="Choose a file" onPress={file.pick} />
            <Button
              kind="link"
              icon="clipboard"
              label="Paste rows"
              onPress={() => setPasted(pasted ?? '')}
            />
          </Row>
        ) : (
          <ProgressBar fraction={file.progress} label="Reading the file" />
        )}
        <Text variant="small" color="muted">
          CSV, TSV or XLSX. The file is read on this device, and never uploaded.
        </Text>
      </DropZone>
      <Notice tone="danger" message={file.failure} />
      {pasted !== undefined && (
        <>
          <TextField
            label="Rows"
            hint="Copy them with their headings."
            multiline
            autoFocus
            autoCorrect={false}
            spellCheck={false}
            value={pasted}
            onChange={setPasted}
          />
          <Button
            kind="secondary"
            label="Read the rows"
            isDisabled={pasted.trim() === ''}
            onPress={() => {
              file.paste(pasted);
              setPasted(undefined);
            }}
          />
        </>
      )}
    </Stack>
  );
}
