import { runSql } from './accounts';

/** Neuroradiologists with a California licence and a phone: reader1@example.com and so on. */
export async function addReaders(databaseUrl: string | undefined, count: number) {
  await runSql(
    databaseUrl,
    `create temporary table made as
      select gen_random_uuid() as id, 'reader' || n as name from generate_series(1, ${count}) n;
    insert into users (id, email, role, created_at)
      select id, name || '@example.com', 'radiologist', now() from made;
    insert into radiologists (user_id, full_name, npi, subspecialties, licence_states)
      select id, name, '2999999990', '{neuro}', '{CA}' from made;
    insert into packets (user_id, status, screened_version) select id, 'verified', 1000 from made;
    insert into verification_items (user_id, kind, status, licence_state, expires_on)
      select id, 'licence', 'verified', 'CA', current_date + 900 from made;
    insert into sessions (id, token_hash, user_id, signed_in_at, expires_at)
      select id, name, id, now(), now() + interval '30 days' from made;
    insert into push_tokens (token, session_id)
      select 'ExponentPushToken[' || name || ']', id from made;
    analyze users, radiologists, packets, verification_items, sessions, push_tokens`,
  );
}
