import { Children, type ReactNode } from 'react';
import { Card } from '@/components/primitives/Card';
import { Notice } from '@/components/primitives/Notice';
import { Row, Stack } from '@/components/primitives/Stack';
import { useIsLargeText } from '@/components/theme/textSize';
import { useIsWide } from '@/components/theme/useTheme';
import { ExclusionCard, RecordCard, RegistryCard } from '@/components/verification/Records';
import type { FileInfo } from '@/types/files';
import { identityKinds } from '@/types/packets';
import type { Review } from '@/types/verification';
import { FileRow } from '../files/FileRow';
import { FileView } from '../files/FileView';

function SideBySide({ children }: { children: ReactNode }): ReactNode {
  if (useIsLargeText()) return children;
  return (
    <Row align="flex-start">
      {Children.map(children, (child) => (
        <Stack grows>{child}</Stack>
      ))}
    </Row>
  );
}

function Exhibit({
  title,
  file,
  height,
}: {
  title: string;
  file: FileInfo | null;
  height: number;
}): ReactNode {
  if (!file) return <Notice tone="warning" message={`${title}: none to compare yet.`} />;
  return (
    <Card gap="sm">
      <FileView file={file} height={height} />
      <FileRow file={file} title={title} />
    </Card>
  );
}

/** All that the operator needs in order to judge one item. */
export function Evidence({ review }: { review: Review }): ReactNode {
  const { kind, idFile, selfieFile, submittedFile, file } = review;
  const isWide = useIsWide();
  const records = (
    <SideBySide>
      <RecordCard title="Profile" facts={{ Name: review.fullName, NPI: review.npi }} />
      <RegistryCard record={review.registryRecord} />
    </SideBySide>
  );
  const idInFull = <Exhibit title="ID" file={idFile} height={isWide ? 320 : 220} />;

  if (identityKinds.includes(kind)) {
    const height = isWide ? 220 : 150;
    return (
      <>
        <SideBySide>
          <Exhibit title="ID" file={idFile} height={height} />
          <Exhibit title="Selfie" file={selfieFile} height={height} />
        </SideBySide>
        {kind === 'id' && records}
      </>
    );
  }
  if (kind === 'npi') {
    return (
      <>
        {records}
        {idInFull}
      </>
    );
  }
  if (kind === 'exclusion') {
    return (
      <>
        {idInFull}
        {review.exclusionHits.map((row) => (
          <ExclusionCard key={row.key} row={row} />
        ))}
        {records}
      </>
    );
  }
  return <Exhibit title="Document" file={submittedFile ?? file} height={isWide ? 600 : 340} />;
}
