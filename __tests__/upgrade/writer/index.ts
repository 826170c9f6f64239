// Run it in a built checkout of the release. docs/upgrades.md has the command.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { addLookups, addPackets, addPeople, addSignIns } from './accounts';
import { writeDevices } from './device';
import { addHiring, addUndrawnDocuments, addUnsentMail } from './hiring';
import { addHistory } from './history';
import { release as r } from './release';
import { recordReplies } from './replies';
import { setStage } from './stage';

const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
const folder = join(import.meta.dirname, '../releases', version);
const data = mkdtempSync(join(tmpdir(), 'marketplace-release-'));
const postgres = await r.startPostgres();

/** As plain statements, without what only psql or the newest PostgreSQL understands. */
function dump(databaseUrl: string) {
  const options = ['--no-owner', '--column-inserts', '--rows-per-insert=500'];
  // Which processes were running, and on what machine.
  options.push('--exclude-table-data=pgboss.instance');
  return execFileSync('pg_dump', [...options, databaseUrl], { maxBuffer: 1e8 })
    .toString()
    .replace(/^(\\(un)?restrict |SET transaction_timeout).*\n/gm, '');
}

try {
  const databaseUrl = await r.createDatabase(postgres.url);
  const stage = await setStage(databaseUrl, data);
  const { ctx } = stage.demo;
  await stage.hold('sweep');
  await stage.turnTo('2026-08-20');
  await addPeople(stage);
  await addPackets(stage);
  const bankFile = await addHistory(stage);
  await addHiring(stage);
  await addUnsentMail(stage);
  await addLookups(stage);
  await addUndrawnDocuments(stage);
  const passkey = await addSignIns(stage);
  await r.sweep(ctx);
  await ctx.jobs.forgetFinished();
  const devices = await writeDevices(stage);
  const replies = await recordReplies(stage);

  const scene = {
    clock: ctx.clock.now(),
    stoppedAt: ctx.clock.realNow(),
    tokens: Object.fromEntries(
      Object.entries(stage.people).map(([who, { token }]) => [who, token]),
    ),
    ids: stage.ids,
    passkey,
    bankFile,
  };
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  cpSync(join(data, 'files'), join(folder, 'files'), { recursive: true });
  const write = (name: string, text: string) => writeFileSync(join(folder, name), gzipSync(text));
  write('database.sql.gz', dump(databaseUrl));
  write('replies.json.gz', JSON.stringify({ reads: replies, writes: stage.repeatable }));
  write('devices.json.gz', JSON.stringify(devices));
  writeFileSync(join(folder, 'scene.json'), `${JSON.stringify(scene, null, 2)}\n`);
  await stage.demo.stop();
} finally {
  postgres.stop();
  rmSync(data, { recursive: true, force: true });
}
