import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** What this process has counted since it started. */
export class Metrics {
  readonly registry = new Registry();

  readonly requestSeconds = new Histogram({
    name: 'marketplace_request_duration_seconds',
    help: 'How long requests took to answer',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.1, 0.25, 1, 5, 20],
    registers: [this.registry],
  });

  readonly jobRuns = new Counter({
    name: 'marketplace_job_runs_total',
    help: 'Tries at background jobs, by how they ended',
    labelNames: ['kind', 'outcome'],
    registers: [this.registry],
  });

  readonly sweepRuns = new Counter({
    name: 'marketplace_sweep_runs_total',
    help: 'Runs of each sweep, by how they ended',
    labelNames: ['sweep', 'outcome'],
    registers: [this.registry],
  });

  readonly sweptAt = new Gauge({
    name: 'marketplace_sweep_last_success_timestamp_seconds',
    help: 'When this process last ran each sweep with no failure',
    labelNames: ['sweep'],
    registers: [this.registry],
  });
}
