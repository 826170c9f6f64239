import { useEffect, type ReactNode } from 'react';
import { ListRow } from '@/components/primitives/ListRow';
import { useGo } from '@/hooks/navigation';

const askEveryMilliseconds = 2000;

interface Props {
  title: string;
  /** Null until the server has drawn it. */
  pdfRef: string | null;
  refresh: () => Promise<unknown>;
}

/** Opens a PDF that the server makes in the background, and waits for it until then. */
export function PdfRow({ title, pdfRef, refresh }: Props): ReactNode {
  const go = useGo();
  useEffect(() => {
    if (pdfRef) return;
    const timer = setInterval(() => void refresh(), askEveryMilliseconds);
    return () => clearInterval(timer);
  }, [pdfRef, refresh]);
  return (
    <ListRow
      icon="file-text"
      title={title}
      detail={pdfRef ? 'View, share or print' : 'Being made. It is ready in a moment.'}
      isDisabled={!pdfRef}
      onPress={() => pdfRef && go.to('File', { id: pdfRef })}
    />
  );
}
