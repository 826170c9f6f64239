import { rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';
import { build } from 'esbuild';

/** Gives the packages that the server imports. */
export async function buildServer(): Promise<string[]> {
  await rm('dist/server', { recursive: true, force: true });
  const { metafile } = await build({
    entryPoints: {
      cli: 'server/cli.ts',
      startDemo: 'server/demo/startDemo.ts',
      pdfProcess: 'server/files/pdf/pdfProcess.ts',
      photoProcess: 'server/files/photo/photoProcess.ts',
    },
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    metafile: true,
  });
  return Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter(({ external, path }) => external && !isBuiltin(path))
    .map(({ path }) => path.split('/', path.startsWith('@') ? 2 : 1).join('/'));
}
