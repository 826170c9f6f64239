import type { PdfContent } from './blocks';
import { drawPdf } from './drawPdf';

// Started by `renderPdf`, and gone when its parent is. A failure ends it, which the parent reports.
process.on(
  'message',
  (content: PdfContent) => void drawPdf(content).then((pdf) => process.send?.(pdf)),
);
// The server finishes its jobs after these signals, and may still need this process for them.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
