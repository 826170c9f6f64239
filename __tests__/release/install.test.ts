import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { provideFromConda } from '../../scripts/programs';
import { startServerProcess } from '../../scripts/serverProcess';
import { Client } from '../support/client';
import { scratchFolder } from '../support/demoTemplate';
import { hire, jobsByType } from '../support/hiring';
import { signBoth } from '../support/work';

const nodes = {
  'Node 20': () =>
    process.versions.node.startsWith('20.')
      ? process.execPath
      : provideFromConda('node', 'nodejs=20'),
  'Node 24': () => provideFromConda('node', 'nodejs=24'),
};

const sources = {
  'npm pack'() {
    const folder = scratchFolder();
    execFileSync('npm', ['pack', '--silent', '--pack-destination', folder]);
    return join(folder, readdirSync(folder)[0]!);
  },
  // Installs the last commit, not the working tree.
  'a git URL': () =>
    `git+${pathToFileURL(process.cwd()).href}#${execFileSync('git', ['rev-parse', 'HEAD']).toString().trim()}`,
};

describe.each(Object.keys(sources))('installed from %s', (source) => {
  const folder = scratchFolder();
  beforeAll(() => {
    writeFileSync(join(folder, 'package.json'), '{"private": true}');
    execFileSync('npm', ['install', '--no-audit', '--loglevel=error', sources[source]()], {
      cwd: folder,
    });
  });

  test.each(Object.keys(nodes))('the demo runs the main job on %s', async (version) => {
    const bin = join(folder, 'node_modules/.bin/radiology-marketplace');
    const demo = await startServerProcess([bin, 'demo', '--port=0', `--data=${scratchFolder()}`], {
      PATH: dirname(nodes[version]()) + delimiter + process.env.PATH,
    });
    onTestFinished(() => demo.stop());

    const page = await (
      await fetch(`${demo.url}/jobs`, { headers: { accept: 'text/html' } })
    ).text();
    expect(
      (await fetch(demo.url + /<script src="([^"]+)"/.exec(page)![1])).headers.get('content-type'),
    ).toContain('javascript');

    const facility = await Client.signIn(demo.url, 'facility@example.com');
    const radiologist = await Client.signIn(demo.url, 'radiologist@example.com');
    const { offer, agreement } = await hire(facility, radiologist);
    expect(offer).toMatchObject({ rateCents: 30_000, feeCents: 4500 });
    await signBoth(facility, radiologist, agreement);
    await expect
      .poll(async () => (await facility.get(`/agreements/${agreement.id}`)).pdfRef, {
        timeout: 30_000,
      })
      .toBeTruthy();
    await hire(facility, radiologist, jobsByType.permanent);
    expect((await facility.get('/invoices')).items[0]).toMatchObject({
      kind: 'placement',
      totalCents: 7_500_000,
    });
  });
});
