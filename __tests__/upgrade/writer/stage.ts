import { release as r } from './release';

/** The release's server without the demo's data, with its clock and its job queues in hand. */
export async function setStage(databaseUrl: string, data: string) {
  const log = r.createLog('error');
  const driver = await r.openPostgres(databaseUrl, log);
  await r.writeFact(driver.root, 'seeded at', new Date().toISOString());
  await driver.close();
  const demo = await r.startDemo({ databaseUrl, data, host: '127.0.0.1', port: 0 }, log);
  const { ctx } = demo;
  await r.claimSecretKey(ctx.db, ctx.settings.secretKey);
  const people: Record<string, any> = {};
  const held = new Set<string>();
  let serial = 0;

  const signIn = async (name: string) =>
    (people[name] = await r.Client.signIn(demo.url, `${name}@example.com`));

  return {
    demo,
    people,
    signIn,
    /** Names for the records that the test carries on with. */
    ids: {} as Record<string, string>,
    /** Writes that were sent with an Idempotency-Key, and their replies. */
    repeatable: [] as object[],

    async turnTo(day: string) {
      await ctx.jobs.drain();
      ctx.clock.offsetMilliseconds = Date.parse(`${day}T18:00:00Z`) - Date.now();
      await r.sweep(ctx);
      await ctx.jobs.drain();
    },

    async hold(...queues: string[]) {
      for (const queue of queues.filter((each) => !held.has(each))) {
        await ctx.jobs.boss.offWork(queue, { wait: true });
        held.add(queue);
      }
    },

    async facility(name: string, title: string) {
      await ctx.transaction(() => r.addFacility(ctx, `${name}@example.com`, title, 'Fresno', 'CA'));
      return signIn(name);
    },

    async radiologist(name: string, fullName: string) {
      const details = {
        fullName,
        npi: r.madeUpNpi(++serial),
        subspecialties: ['neuro', 'msk'],
        licenceStates: ['CA', 'TX'],
      };
      await ctx.transaction(() => r.addRadiologist(ctx, `${name}@example.com`, details));
      const client = await signIn(name);
      await client.put('/me/payout-details', {
        ...r.bankAccount,
        holderName: fullName.replace(/,.*/, ''),
        accountNumber: `00055500${1000 + serial}`,
      });
      return client;
    },

    async operator() {
      const { id } = await r.findOrCreateUser(ctx, 'operator@example.com');
      await ctx.transaction(() => r.assignRole(ctx, id, 'operator'));
      return signIn('operator');
    },

    async withKey(who: string, method: string, path: string, body?: object) {
      const key = `made-up-key-${this.repeatable.length}`;
      const sent = await people[who].call(method, path, body, { 'idempotency-key': key });
      if (sent.status !== 200) throw new Error(`${method} ${path}: ${sent.body.detail}`);
      this.repeatable.push({ who, method, path, body, key, reply: sent.body });
      return sent.body;
    },
  };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;
