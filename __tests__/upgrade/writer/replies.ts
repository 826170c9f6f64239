import { createHash } from 'node:crypto';
import { release as r } from './release';
import type { Stage } from './stage';

/** The table whose ids fill a path, by the path's first part. */
const tables = {
  postings: 'postings',
  jobs: 'postings',
  'posting-drafts': 'posting_drafts',
  applications: 'applications',
  conversations: 'conversations',
  agreements: 'agreements',
  invoices: 'invoices',
  'verification-items': 'verification_items',
  files: 'files',
};

/** What every read answers, for every record and everyone who may see it. Files are digests. */
export async function recordReplies({ demo, people }: Stage) {
  const replies: { who: string; path: string; body?: unknown; sha256?: string }[] = [];
  const seen = new Set<string>();
  for (const route of r.everyRoute) {
    if (route.method !== 'GET' || route.access === 'public') continue;
    const { rows } = route.params
      ? await demo.ctx.db.execute(`select id from ${tables[route.path.split('/')[1]]}`)
      : { rows: [{}] };
    for (const { id } of rows) {
      const path = route.path.replace(/:\w+/, id) + (route.query ? '?limit=100' : '');
      for (const [who, client] of Object.entries(people)) {
        const { status, body } = await client.call('GET', path);
        if (status >= 500) throw new Error(`${path} answered ${status}.`);
        const reply = Buffer.isBuffer(body)
          ? { sha256: createHash('sha256').update(body).digest('hex') }
          : { body };
        const text = path + JSON.stringify(reply);
        if (status === 200 && !seen.has(text)) replies.push({ who, path, ...reply });
        seen.add(text);
      }
    }
  }
  return replies;
}
