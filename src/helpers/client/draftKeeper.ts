import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { id, instant } from '@/types/fields';
import {
  postingForm,
  type DraftSave,
  type PostingDraft,
  type PostingForm,
} from '@/types/postingDrafts';
import type { Outcome } from '@/types/remote';
import { withNewFields } from '@/types/stored';
import { isTransient } from './failure';

/** The device keeps any text, also what is too long for the server. */
export const storedPostingForm = z
  .looseObject({})
  .transform((form) => withNewFields(postingForm, form) as PostingForm);

/** A draft with changes that the server may not have. */
export const storedDraft = z.object({
  id,
  form: storedPostingForm,
  /** The form as the server last had it. */
  base: storedPostingForm,
  /** The server's last known version, then every one sent since without an answer. */
  knownVersions: z.array(id),
  savedAt: instant,
});
export type StoredDraft = z.infer<typeof storedDraft>;

export type DraftState =
  | { status: 'untouched' | 'saving' | 'saved' | 'published' }
  | { status: 'onDevice' | 'unsaved'; reason?: string }
  | { status: 'conflict'; theirs: PostingDraft };

export interface DraftPorts {
  keep(draft: StoredDraft): Promise<void>;
  forget(): Promise<void>;
  save(body: DraftSave): Promise<Outcome<unknown>>;
  read(): Promise<Outcome<PostingDraft>>;
}

const pauseMilliseconds = 700;
const retryMilliseconds = 5000;
const maxUnanswered = 10;

/** Keeps each keystroke on the device at once, and on the server after a pause in the typing. */
export class DraftKeeper {
  private state: DraftState;
  private listener = (): void => {};
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastSave = Promise.resolve();
  private phase: 'editing' | 'finishing' | 'finished' = 'editing';
  private isOnDevice = true;

  constructor(
    public draft: StoredDraft,
    private isAhead: boolean,
    private readonly ports: DraftPorts,
  ) {
    const atRest = draft.knownVersions.length > 0 ? 'saved' : 'untouched';
    this.state = { status: isAhead ? 'saving' : atRest };
  }

  getState = (): DraftState => this.state;

  /** Saving starts once someone listens. */
  subscribe = (listener: () => void): (() => void) => {
    this.listener = listener;
    this.saveIn(0);
    return () => {
      this.listener = () => {};
    };
  };

  change(form: PostingForm): void {
    if (this.phase === 'finished') return;
    this.draft = { ...this.draft, form, savedAt: new Date().toISOString() };
    this.isAhead = true;
    void this.keep();
    if (['saved', 'untouched'].includes(this.state.status)) this.show({ status: 'saving' });
    this.saveIn(pauseMilliseconds);
  }

  /** Goes on from a colleague's version, with this form. */
  resolve(theirs: PostingDraft, form: PostingForm): void {
    this.draft = { ...this.draft, base: theirs.form, knownVersions: [theirs.version] };
    this.show({ status: 'saving' });
    this.change(form);
  }

  /** Saves go one at a time, so that they cannot overtake each other. */
  saveNow(): Promise<void> {
    clearTimeout(this.timer);
    return (this.lastSave = this.lastSave.then(() => this.save()));
  }

  /** One more try, after which whatever is unsent waits on the device. */
  async saveAndStop(): Promise<void> {
    await this.saveNow();
    clearTimeout(this.timer);
  }

  /** Publishes or deletes the draft with no save in between. After a failure, saving goes on. */
  async finish<Reply>(
    end: (draft: StoredDraft) => Promise<Outcome<Reply>>,
  ): Promise<Outcome<Reply>> {
    this.phase = 'finishing';
    await this.lastSave;
    const outcome = await end(this.draft);
    if (outcome.error) {
      this.phase = 'editing';
      this.change(this.draft.form);
      if (outcome.error.status === 409) await this.saveNow();
    } else {
      this.phase = 'finished';
      await this.ports.forget();
    }
    return outcome;
  }

  private show(state: DraftState): void {
    this.state = state;
    this.listener();
  }

  private saveIn(milliseconds: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.saveNow(), milliseconds);
  }

  private async keep(): Promise<void> {
    this.isOnDevice = await this.ports.keep(this.draft).then(
      () => true,
      () => false,
    );
  }

  private async save(): Promise<void> {
    if (
      !this.isAhead ||
      this.phase !== 'editing' ||
      ['conflict', 'published'].includes(this.state.status)
    )
      return;
    const { form, knownVersions: earlier } = this.draft;
    // Noted before it is sent: a save whose reply is lost must not pass for a colleague's.
    const version = uuid();
    const knownVersions = [
      ...earlier.slice(0, 2),
      ...earlier.slice(2).slice(-maxUnanswered),
      version,
    ];
    this.draft = { ...this.draft, knownVersions };
    await this.keep();

    const { error } = await this.ports.save({ form, version, knownVersions });
    if (!error) return this.acknowledge(form, version);
    if (error.status === 409) {
      const { data: theirs, error: unread } = await this.ports.read();
      if (theirs) return this.show({ status: 'conflict', theirs });
      if (unread.status === 404) return this.show({ status: 'published' });
    }
    const mayPass = isTransient(error) || error.status === 409 || error.status === 429;
    if (mayPass) this.saveIn(retryMilliseconds);
    this.show({
      status: this.isOnDevice ? 'onDevice' : 'unsaved',
      reason: mayPass ? undefined : error.message,
    });
  }

  private async acknowledge(form: PostingForm, version: string): Promise<void> {
    this.draft = { ...this.draft, base: form, knownVersions: [version] };
    this.isAhead = this.draft.form !== form;
    this.show({ status: this.isAhead ? 'saving' : 'saved' });
    await (this.isAhead ? this.keep() : this.ports.forget());
  }
}
