import { useState, type ReactNode } from 'react';
import type { TableFile } from '@/types/tables';
import { Button } from '../primitives/Button';
import { ChoiceField } from '../primitives/Choices';
import { Fact } from '../primitives/Fact';
import { Row, Stack } from '../primitives/Stack';
import { ColumnsSheet } from './ColumnsSheet';
import { TableProblems } from './TableProblems';

interface Props<Role extends string> {
  file: TableFile<Role>;
  roleLabels: Record<Role, string>;
  /** What was made of it. */
  summary: string;
}

/** A table that has been read: its name, its sheets, its problems and the way to correct it. */
export function TableHeading<Role extends string>({
  file,
  roleLabels,
  summary,
}: Props<Role>): ReactNode {
  const [isChecking, setIsChecking] = useState(false);
  const { sheets = [], sheet = null, problems = [] } = file.result ?? {};
  return (
    <Stack gap="sm">
      <Fact icon="file-text" text={file.name ?? ''} detail={summary} />
      {sheets.length > 1 && (
        <ChoiceField
          label="Sheet"
          options={Object.fromEntries(sheets.map((name) => [name, name]))}
          value={sheet}
          onChange={(name) => file.choose({ sheet: name })}
        />
      )}
      <Row wraps gap="lg">
        <Button kind="link" label="Check the columns" onPress={() => setIsChecking(true)} />
        <Button kind="link" label="Use another file" onPress={file.clear} />
      </Row>
      <TableProblems problems={problems} />
      {isChecking && (
        <ColumnsSheet file={file} roleLabels={roleLabels} onClose={() => setIsChecking(false)} />
      )}
    </Stack>
  );
}
