// Runs after `npm pack`, and replaces its file with one that holds the server's packages and no
// others. package.json cannot list only those, since Expo's prebuild would write the phone's back.
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildServer } from './buildServer';

type Versions = Record<string, string>;
type Locked = Record<string, { version: string; dependencies?: Versions; peer?: true }>;

/** The server reads files from these, and imports nothing. */
const fontPackages = [
  '@expo-google-fonts/noto-sans',
  '@expo-google-fonts/noto-emoji',
  'dejavu-fonts-ttf',
];
/** Not bundled, so that npm fetches its binaries for the machine that installs it. */
const nativePackage = 'sharp';

const readJson = <Value>(path: string): Value => JSON.parse(readFileSync(path, 'utf8'));

const {
  dependencies,
  devDependencies: _dev,
  scripts: _scripts,
  main: _app,
  ...manifest
} = readJson<{
  name: string;
  version: string;
  files: string[];
  dependencies: Versions;
  [field: string]: unknown;
}>('package.json');

function versionOf(name: string): [string, string] {
  const version = dependencies[name];
  if (!version) throw new Error(`The server needs ${name}, so it belongs in "dependencies".`);
  return [name, version];
}

/** npm bundles neither peers nor what the native package needs, so the manifest pins those. */
function unbundledIn(locked: Locked): { peers: Versions; ofNative: Versions } {
  const pin = (path: string): [string, string] => [
    path.replace(/.*node_modules\//, ''),
    locked[path]?.version ?? '',
  ];
  const native = `node_modules/${nativePackage}`;
  const ofNative = Object.keys(locked[native]?.dependencies ?? {}).map((name) =>
    `${native}/node_modules/${name}` in locked
      ? `${native}/node_modules/${name}`
      : `node_modules/${name}`,
  );
  const peers = Object.keys(locked).filter((path) => locked[path]?.peer);
  return {
    peers: Object.fromEntries(peers.map(pin)),
    ofNative: Object.fromEntries(ofNative.map(pin)),
  };
}

async function repack(stage: string, destination: string): Promise<void> {
  const npm = (command: string): void =>
    void execSync(`npm ${command} --ignore-scripts --loglevel=error`, {
      cwd: stage,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, npm_config_pack_destination: destination },
    });
  const writeManifest = (fields: object): void =>
    writeFileSync(join(stage, 'package.json'), JSON.stringify({ ...manifest, ...fields }, null, 2));

  const used = Object.fromEntries(
    [...(await buildServer()), ...fontPackages].sort().map(versionOf),
  );
  for (const path of [...manifest.files, 'README.md', 'package-lock.json'])
    cpSync(path, join(stage, path), { recursive: true });
  writeManifest({ dependencies: used });
  // npm cuts the lock down to these, and keeps its versions.
  npm('install --prefer-offline --no-audit');

  const { packages } = readJson<{ packages: Locked }>(join(stage, 'package-lock.json'));
  const { peers, ofNative } = unbundledIn(packages);
  writeManifest({
    dependencies: { ...used, ...peers, ...ofNative },
    bundleDependencies: Object.keys({ ...used, ...peers }).filter((name) => name !== nativePackage),
  });
  npm('pack');
}

const { npm_command, npm_config_dry_run, npm_config_pack_destination, INIT_CWD } = process.env;
if (npm_command === 'pack' && !npm_config_dry_run) {
  const destination = resolve(INIT_CWD ?? '.', npm_config_pack_destination ?? '.');
  const file = join(destination, `${manifest.name}-${manifest.version}.tgz`);
  const stage = mkdtempSync(join(tmpdir(), 'marketplace-pack-'));
  // So that a failure leaves no file that would install the phone's toolchain.
  rmSync(file);
  try {
    await repack(stage, destination);
  } finally {
    rmSync(stage, { recursive: true, force: true });
  }
  const megabytes = Math.round(statSync(file).size / 1e6);
  console.error(
    `Repacked with the server's packages inside: ${megabytes} MB. npm's own size and checksum are of the file before that.`,
  );
}
