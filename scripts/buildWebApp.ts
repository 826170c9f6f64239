import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { minify } from 'oxc-minify';
import { run, type Step } from './run';

const webFolder = 'dist/web';
const webStamp = 'dist/.web-built-from';
const webSources = [
  'src',
  'public',
  'assets',
  'App.tsx',
  'index.ts',
  'app.json',
  'metro.config.cjs',
  'scripts/buildWebApp.ts',
  'package-lock.json',
];

async function filesIn(path: string): Promise<string[]> {
  if (!existsSync(path)) return [];
  if ((await stat(path)).isFile()) return [path];
  const entries = await readdir(path, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
}

async function fingerprint(paths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const path of paths)
    for (const file of await filesIn(path)) hash.update(file).update(await readFile(file));
  return hash.digest('hex');
}

/** Metro's own minifier would take a quarter of the build. */
async function shrink(file: string): Promise<void> {
  const options = { compress: { target: 'es2020' } };
  const { code, errors } = await minify(file, await readFile(file, 'utf8'), options);
  if (errors[0]) throw new Error(`${file}: ${errors[0].message}`);
  await writeFile(file, code);
}

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export async function precompressAll(folder: string): Promise<void> {
  const texts = (await filesIn(folder)).filter((file) => /\.(m?js|css|html|ttf)$/.test(file));
  await Promise.all(texts.map(precompress));
}

export async function copyPdfViewer(): Promise<void> {
  const parts = [
    'legacy/build/pdf.min.mjs',
    'legacy/build/pdf.worker.min.mjs',
    'standard_fonts',
    'cmaps',
    'wasm',
  ];
  for (const part of parts) {
    await cp(join('node_modules/pdfjs-dist', part), join(webFolder, 'pdfjs', basename(part)), {
      recursive: true,
    });
  }
}

/** The PDF viewer is left out: it is large, and the files that it shows need the server. */
async function buildServiceWorker(release: string): Promise<void> {
  const files = await Promise.all(
    ['_expo', 'assets'].map((part) => filesIn(join(webFolder, part))),
  );
  const appFiles = files.flat().map((file) => file.slice(webFolder.length).replaceAll(sep, '/'));
  await build({
    entryPoints: ['src/helpers/device/serviceWorker.ts'],
    outfile: join(webFolder, 'service-worker.js'),
    bundle: true,
    define: { appFiles: JSON.stringify(appFiles), release: JSON.stringify(release) },
  });
}

export async function exportWebApp(folder: string, env?: Step['env']): Promise<void> {
  await run({
    name: 'Web app build',
    command: `expo export --platform web --no-minify --output-dir ${folder}`,
    env,
  });
  await Promise.all((await filesIn(folder)).filter((file) => file.endsWith('.js')).map(shrink));
}

/** Skipped when its sources are as they were at the last build. */
export async function buildWebApp(): Promise<void> {
  const sources = await fingerprint(webSources);
  if (
    existsSync(join(webFolder, 'index.html')) &&
    existsSync(webStamp) &&
    (await readFile(webStamp, 'utf8')) === sources
  )
    return;
  await exportWebApp(webFolder);
  await copyPdfViewer();
  await buildServiceWorker(sources);
  await precompressAll(webFolder);
  await writeFile(webStamp, sources);
}
