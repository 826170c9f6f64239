import { serviceRoutes } from '@/types/service';
import { handle, type Capability } from './capability';
import { forgetOldReplies } from './idempotency';
import { forgetOldWindows } from './rateLimit';

export const platform: Capability = {
  routes: [
    handle(serviceRoutes.health, async () => ({ status: 'ok' as const })),
    handle(serviceRoutes.about, async (ctx) => ({ isDemo: ctx.settings.demo !== undefined })),
  ],
  sweeps: [forgetOldReplies, forgetOldWindows],
};
