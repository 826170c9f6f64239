import type { FieldError, Page, ReplyOf, RouteContract } from './contract';

/** Every way in which a call can fail, with words for the user. */
export interface Failure {
  /** The HTTP status, or why there is none. */
  status: number | 'timeout' | 'unreachable';
  message: string;
  errors: FieldError[];
}

export type Outcome<Reply> =
  | { data: Reply; error?: undefined }
  | { data?: undefined; error: Failure };

/** Something fetched, as hooks hand it to components. */
export interface Remote<Data> {
  /** Undefined until it has first arrived. */
  data: Data | undefined;
  failure: Failure | undefined;
  refresh(): Promise<unknown>;
}

/** One row of a paged route. */
export type ItemOf<C extends RouteContract> = ReplyOf<C> extends Page<infer Item> ? Item : never;

export interface RemoteList<Item> extends Remote<Item[]> {
  hasMore: boolean;
  loadMore(): void;
}

/** A record that a step is bound to. */
export interface Seen<Shown> {
  /** As the user last saw it. */
  record: Shown;
  /** What has changed since, a line each. */
  changes: string[];
  /** Takes the changes as seen. */
  accept(): void;
}
