import { sql } from 'drizzle-orm';
import { invoiceLines, invoices } from './tables';

/** The lines that a radiologist is paid for. A void invoice's work is disputed or on another. */
export const earnsPay = sql`(${invoiceLines.lineTotalCents} > 0 and not exists (
  select from ${invoices} voided where voided.id = ${invoiceLines.invoiceId} and voided.status = 'void'))`;
