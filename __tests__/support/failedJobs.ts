/** Three jobs as two days of failure leave them, for the operator's screen. */
export const addFailedJobs = `
  insert into failed_jobs (queue, name, data, cause, failed_at) values
  ('storage', 'delete file', jsonb_build_object('fileRef', gen_random_uuid()), 'File storage failed (AccessDenied).', now()),
  ('mail', 'mail notice', (
    select jsonb_build_object('userId', id, 'notice', jsonb_build_object('to', jsonb_build_object('userId', id),
      'topic', 'account', 'title', 'A late notice', 'body', 'Its text.', 'address', '/'))
    from users where email = 'radiologist@example.com'
  ), 'The mail server cannot be reached, or does not answer.', now()),
  ('storage', 'invoice PDF', (select jsonb_build_object('id', id) from invoices order by position limit 1),
    'The disk that holds the files is full.', now())`;
