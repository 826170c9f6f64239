import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { FileKind, LocalFile } from '@/types/files';
import type { Remote } from '@/types/remote';
import { deferred } from '../primitives/deferred';
import { EmptyState, Pending } from '../primitives/States';

const PdfPages = deferred(() => import('./PdfPages'));

export function isViewable(kind: FileKind): boolean {
  return kind !== 'doc' && kind !== 'docx';
}

/** A PDF or an image, filling its parent. */
export function FileContent({
  kind,
  copy,
}: {
  kind: FileKind;
  copy: Remote<LocalFile>;
}): ReactNode {
  if (!copy.data) return <Pending remote={copy} />;
  const { uri, name } = copy.data;
  if (!isViewable(kind))
    return <EmptyState icon="file-text" title={name} message="Word files open in another app." />;
  if (kind === 'pdf') return <PdfPages uri={uri} />;
  return (
    <Image source={{ uri }} accessibilityLabel={name} resizeMode="contain" style={{ flex: 1 }} />
  );
}
