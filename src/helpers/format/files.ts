import { fileKinds, type FileInfo, type FileKind } from '@/types/files';

/** "PDF · 184 KB" */
export function formatFileFacts({ kind, sizeBytes }: FileInfo): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  const size = kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
  return `${fileKinds[kind].label} · ${size}`;
}

/** "PDF, DOC or DOCX" */
export function formatKinds(kinds: readonly FileKind[]): string {
  const labels = kinds.map((kind) => fileKinds[kind].label);
  return labels.join(', ').replace(/, (\w+)$/, ' or $1');
}

export function formatWrongKind(kind: FileKind, wanted: readonly FileKind[]): string {
  return `That is a ${fileKinds[kind].label} file. Choose a ${formatKinds(wanted)} file.`;
}
