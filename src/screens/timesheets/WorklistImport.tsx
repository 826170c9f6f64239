import { useState, type ReactNode } from 'react';
import { Card } from '@/components/primitives/Card';
import { FactLine } from '@/components/primitives/Fact';
import { Notice } from '@/components/primitives/Notice';
import { Section } from '@/components/primitives/Section';
import { SelectField } from '@/components/primitives/Select';
import { TableHeading } from '@/components/tables/TableHeading';
import { TableSource } from '@/components/tables/TableSource';
import { formatCount } from '@/helpers/format/money';
import { gapIn } from '@/helpers/rules/worklistDraft';
import { worklistRoleLabels } from '@/helpers/wording/tables';
import type { WorklistFile } from '@/hooks/monthDraft';
import type { Pay } from '@/types/pay';
import type { LeftOut } from '@/types/tables';

const rowsNamed = 5;

function withRows({ message, rows }: LeftOut<string>): string {
  const named = rows.slice(0, rowsNamed).join(', ') + (rows.length > rowsNamed ? ' and more' : '');
  return `${message} (${rows.length > 1 ? 'rows' : 'row'} ${named})`;
}

/** The way to a worklist, and then what was made of it. */
export function WorklistImport({
  file,
  filled,
  replacedCount,
  pay,
}: WorklistFile & { pay: Pay }): ReactNode {
  const { result } = file;
  if (!result || !filled) {
    return (
      <Section title="Fill from a worklist">
        <TableSource file={file} />
      </Section>
    );
  }
  const leftOut = [...result.leftOut.map(withRows), ...filled.leftOut];
  return (
    <Card gap="sm" testID="worklist">
      <TableHeading
        file={file}
        roleLabels={worklistRoleLabels}
        summary={
          result.counts.length === 0
            ? 'Nothing is counted yet.'
            : `${filled.counted} counted on this device. No patient detail is sent or kept.`
        }
      />
      {(result.needsRadiologist || result.radiologists.length > 1) && (
        <OwnName
          names={result.radiologists}
          onPick={(radiologist) => file.choose({ radiologist })}
        />
      )}
      <Notice tone="warning" message={gapIn(result, pay)} />
      <Notice
        tone="warning"
        message={
          replacedCount > 0 &&
          `This file replaced ${formatCount(replacedCount, 'figure')} that you had not submitted. “Use another file” undoes that.`
        }
      />
      {leftOut.map((what) => (
        <FactLine key={what} icon="minus-circle" text={`Left out: ${what}`} />
      ))}
    </Card>
  );
}

function OwnName({
  names,
  onPick,
}: {
  names: string[];
  onPick: (name: string) => void;
}): ReactNode {
  const [picked, setPicked] = useState<string>();
  return (
    <SelectField
      label="Your name in the file"
      options={Object.fromEntries(names.map((name) => [name, name]))}
      value={picked}
      onChange={(name) => {
        setPicked(name);
        onPick(name);
      }}
    />
  );
}
