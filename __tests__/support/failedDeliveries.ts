import { runSql } from './accounts';

/** The demo's outbox never fails, so this stores what a bounce and a refusing relay leave behind. */
export async function failDeliveries(databaseUrl: string | undefined, invoiceId: string) {
  await runSql(
    databaseUrl,
    `update invoices set mailed_at = null, refused_email = billing_email from facilities
      where invoices.id = '${invoiceId}' and facilities.id = facility_id;
    insert into delivery_faults (channel, cause, count, first_at, last_at) values ('mail',
      'The mail server refused to send (550 5.7.1 at RCPT TO). Check SMTP_URL and MAIL_FROM.',
      1204, now() - interval '3 hours', now())`,
  );
}
