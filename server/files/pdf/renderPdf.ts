import { sideProcess } from '../sideProcess';
import type { PdfContent } from './blocks';

export const renderPdf = sideProcess<PdfContent, Buffer>('pdfProcess', import.meta.url);
