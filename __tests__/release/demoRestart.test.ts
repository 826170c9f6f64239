import { expect, test } from 'vitest';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { Client } from '../support/client';
import { scratchFolder } from '../support/demoTemplate';
import { postJob } from '../support/hiring';
import { upload } from '../support/sampleFiles';

test('the demo keeps its data and clock over a restart, and refuses a second process', async () => {
  const command = [...builtCommand, 'demo', '--port=0', `--data=${scratchFolder()}`];
  const first = await startServerProcess(command);
  let facility = await Client.signIn(first.url, 'facility@example.com');
  let posting, file, later;
  try {
    const feed = await (await Client.signIn(first.url, 'radiologist@example.com')).all('/feed');
    expect(feed.length).toBeGreaterThanOrEqual(40);
    expect(new Set(feed.map((job) => job.type)).size).toBe(4);

    later = new Date(Date.now() + 3 * 86_400_000).toISOString();
    await facility.post('/demo/clock', { now: later });
    expect(
      (await facility.call('POST', '/demo/clock', { now: new Date().toISOString() })).body.detail,
    ).toContain('only moves forward');
    posting = await facility.get(`/postings/${(await postJob(facility)).id}`);
    file = await upload(facility);
    await expect(startServerProcess(command)).rejects.toThrow('Another demo is using');
  } finally {
    await first.stop();
  }

  const second = await startServerProcess(command);
  try {
    facility = new Client(second.url, facility.token);
    expect(await facility.get(`/postings/${posting.id}`)).toEqual(posting);
    expect(await facility.get(`/files/${file.fileRef}`)).toHaveLength(file.sizeBytes);
    expect((await facility.get('/demo/clock')).now > later).toBe(true);
  } finally {
    await second.stop();
  }
});
