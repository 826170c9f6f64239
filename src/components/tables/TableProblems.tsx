import { useState, type ReactNode } from 'react';
import { formatCount } from '@/helpers/format/money';
import type { TableProblem } from '@/types/tables';
import { Button } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';

const shownAtFirst = 5;

export function TableProblems({ problems }: { problems: TableProblem[] }): ReactNode {
  const [count, setCount] = useState(shownAtFirst);
  const ofRows = problems.filter(({ row }) => row !== null);
  const ofFile = problems.flatMap(({ row, message }) => (row === null ? message : []));
  const rowCount = new Set(ofRows.map(({ row }) => row)).size;
  return (
    <>
      <Notice tone="danger" message={ofFile.join(' ')} />
      <Notice
        tone="warning"
        message={rowCount > 0 && `${formatCount(rowCount, 'row')} could not be read in full`}
      >
        {ofRows.slice(0, count).map(({ row, message }) => (
          <Text key={`${row} ${message}`} variant="small" color="warning">
            Row {row}: {message}
          </Text>
        ))}
        {ofRows.length > count && (
          <Button kind="link" label="Show more rows" onPress={() => setCount(count * 5)} />
        )}
      </Notice>
    </>
  );
}
