import { execFileSync } from 'node:child_process';
import { lstatSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { provideFromConda } from '../../scripts/programs';
import { startServerProcess } from '../../scripts/serverProcess';
import { Client } from '../support/client';
import { scratchFolder } from '../support/demoTemplate';
import { hire, jobsByType } from '../support/hiring';
import { samplePhoto, upload } from '../support/sampleFiles';
import { signBoth } from '../support/work';

const nodes = {
  'Node 20': () =>
    process.versions.node.startsWith('20.')
      ? process.execPath
      : provideFromConda('node', 'nodejs=20'),
  'Node 24': () => provideFromConda('node', 'nodejs=24'),
};

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const changesInCheckout = () =>
  execFileSync('git', ['status', '--porcelain']).toString() + readFileSync('package.json', 'utf8');

/** Each package in a lock file, as name@version. */
function packagesIn(lockFile) {
  return Object.entries<any>(readJson(lockFile).packages)
    .filter(([path]) => path !== '')
    .map(([path, { version }]) => `${path.replace(/.*node_modules\//, '')}@${version}`);
}

test('the lock names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"');
});

const sources = {
  'npm pack'() {
    const folder = scratchFolder();
    const before = changesInCheckout();
    execFileSync('npm', ['pack', '--silent', '--pack-destination', folder]);
    expect(changesInCheckout()).toBe(before);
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

  if (source === 'npm pack')
    describe('what it installs', () => {
      const installed = () => packagesIn(join(folder, 'node_modules/.package-lock.json'));

      test("is under 300 MB, with none of the phone's toolchain", () => {
        const bytes = readdirSync(folder, { recursive: true, encoding: 'utf8' })
          .map((path) => lstatSync(join(folder, path)).blocks * 512)
          .reduce((sum, size) => sum + size);
        console.log(`Installed: ${Math.round(bytes / 1e6)} MB in ${installed().length} packages`);
        expect(bytes).toBeLessThan(300e6);
        expect(
          installed().filter((name) => /^(expo|react|react-native|metro)@/.test(name)),
        ).toEqual([]);
      });

      test('is whole, and in the versions of the lock', () => {
        execFileSync('npm', ['ls', '--all'], { cwd: folder });
        const { name, version } = readJson('package.json');
        const locked = [...packagesIn('package-lock.json'), `${name}@${version}`];
        expect(installed().filter((one) => !locked.includes(one))).toEqual([]);
      });

      test('stays so when newer versions come out', () => {
        const home = `node_modules/${readJson('package.json').name}`;
        const { packages } = readJson(join(folder, 'node_modules/.package-lock.json'));
        const pins = {
          ...packages[home].dependencies,
          ...packages['node_modules/sharp'].optionalDependencies,
        };
        const fetched = Object.keys(packages).filter((path) => !path.startsWith(home));
        expect(fetched).toContain('node_modules/sharp');
        for (const path of fetched)
          expect(pins[path.replace('node_modules/', '')], path).toBe(packages[path].version);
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
    expect(await upload(radiologist, await samplePhoto(), 'Selfie.jpg')).toMatchObject({
      kind: 'jpg',
    });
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

test.each([
  ['apple', 'ios'],
  ['android', 'android'],
])("Expo's autolinking finds the native modules for %s", (expoPlatform, platform) => {
  const ask = (...args) =>
    JSON.parse(execFileSync('npx', ['expo-modules-autolinking', ...args, '--json']).toString());
  const { modules } = ask('resolve', `--platform=${expoPlatform}`);
  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo', 'expo-camera', 'expo-secure-store', 'react-native-passkeys']),
  );
  expect(Object.keys(ask('react-native-config', `--platform=${platform}`).dependencies)).toEqual(
    expect.arrayContaining(['react-native-screens', 'react-native-pdf', 'react-native-reanimated']),
  );
});
