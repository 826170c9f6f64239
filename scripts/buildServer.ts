import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

export async function buildServer(): Promise<void> {
  await rm('dist/server', { recursive: true, force: true });
  await build({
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
  });
}
