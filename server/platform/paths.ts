import { fileURLToPath } from 'node:url';

// This file and the bundle in dist/server are both two folders below the package's root.
function inPackage(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

export const migrationsFolder = inPackage('server/migrations');
export const webAppFolder = inPackage('dist/web');
