// The demo from source, behind the one address that dev.ts serves.
import { stopOnSignal } from '../server/commands/stopOnSignal';
import { startDemo, type DemoOptions } from '../server/demo/startDemo';
import { createLog } from '../server/platform/log';

const { publicUrl, ...options }: DemoOptions & { publicUrl: string } = JSON.parse(
  process.argv[2] ?? '',
);
const demo = await startDemo(options, createLog('warn'));
// Links in mail, and passkeys, go by the address in the browser.
demo.ctx.settings.publicUrl = publicUrl;
stopOnSignal(demo.stop);
console.log('The server is ready');
