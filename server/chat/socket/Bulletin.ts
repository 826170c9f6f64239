import type { JobSummary } from '@/types/postings';
import type { ServerFrame } from '@/types/socket';
import { operatorTags, type Tag } from '@/types/tags';
import type { Role } from '@/types/vocabulary';
import type { JobSignal } from '../signals';
import type { Connection } from './Connection';
import type { Connections } from './Connections';

const gatherMilliseconds = 2000;
/** A frame goes to thousands, so it stays small. Further jobs wait for the next. */
const jobsPerFrame = 25;

export type ReadJobs = (ids: string[]) => Promise<JobSummary[]>;

/**
 * What goes to a whole role: changed jobs to radiologists, and changed tags to operators. However
 * much happens, each gets one frame per interval, and the process makes one read.
 */
export class Bulletin {
  /** Whether each changed job is newly published, by its id. */
  private readonly jobs = new Map<string, boolean>();
  private readonly tags = new Set<Tag>();
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly connections: Connections,
    private readonly readJobs: ReadJobs,
    private readonly onFailure: (error: unknown) => void,
  ) {}

  addJob({ id, isNew }: JobSignal): void {
    this.jobs.set(id, isNew || this.jobs.get(id) === true);
    this.sendSoon();
  }

  addTags(tags: Tag[]): void {
    for (const tag of tags) if (operatorTags.includes(tag)) this.tags.add(tag);
    this.sendSoon();
  }

  private sendSoon(): void {
    if (this.timer || this.jobs.size + this.tags.size === 0) return;
    this.timer = setTimeout(() => {
      void this.send()
        .catch(this.onFailure)
        .finally(() => {
          this.timer = undefined;
          this.sendSoon();
        });
    }, gatherMilliseconds).unref();
  }

  private listeners(role: Role): Connection[] {
    return [...this.connections.all].filter((one) => one.wantsAllFrames && one.actor.role === role);
  }

  private tell(role: Role, frame: ServerFrame): void {
    const text = JSON.stringify(frame);
    for (const connection of this.listeners(role)) connection.sendText(text);
  }

  private async send(): Promise<void> {
    if (this.tags.size > 0) this.tell('operator', { type: 'refresh', tags: [...this.tags] });
    this.tags.clear();

    if (this.listeners('radiologist').length === 0) this.jobs.clear();
    const due = new Map([...this.jobs].slice(0, jobsPerFrame));
    if (due.size === 0) return;
    for (const id of due.keys()) this.jobs.delete(id);
    const jobs = (await this.readJobs([...due.keys()])).map((job) =>
      job.status === 'open'
        ? { ...job, isNew: due.get(job.id) === true }
        : { id: job.id, status: job.status },
    );
    this.tell('radiologist', { type: 'jobs.changed', jobs });
  }
}
