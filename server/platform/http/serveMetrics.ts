import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import type { Reading } from '../capability';
import type { Context } from '../context';
import { keyedHash } from '../hash';
import { Problem } from '../problems';

export const metricsPath = '/metrics';
const readingMilliseconds = 3000;

async function giveUp(): Promise<never> {
  await sleep(readingMilliseconds, undefined, { ref: false });
  throw new Error('It took too long.');
}

/** One that cannot be taken is left out, since the rest matter most during an outage. */
async function takeReading(ctx: Context, registry: Registry, reading: Reading): Promise<void> {
  const { name, help, label } = reading;
  try {
    const found = await Promise.race([reading.read(ctx), giveUp()]);
    const gauge = new Gauge({
      name,
      help,
      labelNames: label ? [label] : [],
      registers: [registry],
    });
    if (typeof found === 'number') gauge.set(found);
    else for (const [key, value] of Object.entries(found)) gauge.labels(key).set(value);
  } catch (error) {
    ctx.log.warn({ err: error, metric: name }, 'A metric could not be read');
  }
}

export function serveMetrics(app: FastifyInstance, ctx: Context, readings: Reading[]): void {
  const { metricsToken, secretKey } = ctx.settings;
  if (metricsToken) collectDefaultMetrics({ register: ctx.metrics.registry });

  app.get(metricsPath, async ({ headers: { authorization = '' } }, reply) => {
    if (!metricsToken) throw new Problem(404, 'Metrics are off. METRICS_TOKEN turns them on.');
    // Comparing keyed hashes takes a time that says nothing of the token.
    if (keyedHash(secretKey, authorization) !== keyedHash(secretKey, `Bearer ${metricsToken}`))
      throw new Problem(401, 'Send METRICS_TOKEN as a bearer token.');
    const taken = new Registry();
    await Promise.all(readings.map((reading) => takeReading(ctx, taken, reading)));
    reply.header('cache-control', 'no-store').type(taken.contentType);
    return Registry.merge([ctx.metrics.registry, taken]).metrics();
  });
}
