import { startSession } from '../../server/accounts/sessions';
import { findOrCreateUser } from '../../server/accounts/users';
import { openRealDatabase } from '../../server/commands/realContext';
import { MovableClock } from '../../server/demo/clock';
import { addFacility, addRadiologist, madeUpNpi } from '../../server/demo/seed/people';
import { demoSettings } from '../../server/demo/settings';
import { diskStorage } from '../../server/files/diskStorage';
import type { Context } from '../../server/platform/context';
import { createLog } from '../../server/platform/log';
import { closeContext, openContext } from '../../server/service';
import { scratchFolder } from './demoTemplate';
import { serveSettings } from './realService';

/** Works on a real service's database directly, to set a scene that would take an operator hours. */
export async function backstage<T>(
  databaseUrl: string,
  work: (ctx: Context, clock: MovableClock) => Promise<T>,
) {
  const log = createLog('error');
  const clock = new MovableClock(0);
  const database = await openRealDatabase(databaseUrl, log);
  const settings = { ...demoSettings, secretKey: serveSettings.SECRET_KEY };
  const ctx = await openContext({
    database,
    clock,
    log,
    settings,
    storage: diskStorage(scratchFolder()),
  } as any);
  try {
    return await work(ctx, clock);
  } finally {
    await closeContext(ctx);
  }
}

async function tokenOf(ctx: Context, email: string) {
  return (await startSession(ctx, await findOrCreateUser(ctx, email))).token;
}

export async function facilityToken(ctx: Context, email: string) {
  await ctx.transaction(() => addFacility(ctx, email, 'Test Imaging', 'Fresno', 'CA'));
  return tokenOf(ctx, email);
}

export async function verifiedRadiologistToken(ctx: Context, email: string, serial: number) {
  const details: any = {
    fullName: 'Dana Testwell, MD',
    npi: madeUpNpi(serial),
    subspecialties: ['neuro', 'msk'],
    licenceStates: ['CA'],
  };
  await ctx.transaction(() => addRadiologist(ctx, email, details));
  return tokenOf(ctx, email);
}
