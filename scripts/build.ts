import { buildServer, buildWebApp } from './buildSteps';

await buildServer();
await buildWebApp();
