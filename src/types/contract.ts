import * as z from 'zod';
import { id, text } from './fields';
import type { Role } from './vocabulary';

export const apiPrefix = '/api/v1';
export const expectedUserHeader = 'expected-user';

/** One route, declared once for the server, the OpenAPI document and the app's client. */
export interface RouteContract {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Who may call it. `signedIn` includes people who have not yet picked a role. */
  access: 'public' | 'signedIn' | readonly Role[];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /**
   * The values of its record that a write rests on. A caller may send them back as `shown` in the
   * body, and the write then does nothing if any has changed.
   */
  shown?: z.ZodObject;
  /** For the rare body that may be larger than 256 KB. */
  maxBodyBytes?: number;
  /** Its body is multipart, with one field named `file`. */
  takesFile?: true;
  response: z.ZodType;
  /** The content types of a reply that is a file's bytes. */
  givesFile?: readonly string[];
}

export function route<const C extends RouteContract>(contract: C): C {
  return contract;
}

type Part = 'params' | 'query' | 'body';
/** What a caller passes to a route. */
export type InputOf<C extends RouteContract> = { [P in Part & keyof C]: z.input<C[P]> };
/** What the handler receives, with defaults filled in. */
export type ParsedInputOf<C extends RouteContract> = { [P in Part & keyof C]: z.output<C[P]> };
/** The record that a write rests on, or more of it. */
export type ShownOf<C extends RouteContract> = z.output<C['shown']>;
export type ReplyOf<C extends RouteContract> = z.output<C['response']>;

export const byId = z.object({ id });
export const done = z.object({});

export const badCursor = 'Use the nextCursor of the page before, unchanged.';
const badLimit = 'Ask for 1 to 100 items.';
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, badCursor)
    .optional(),
  limit: z.coerce
    .number<number>(badLimit)
    .int(badLimit)
    .min(1, badLimit)
    .max(100, badLimit)
    .default(50),
});
export type PageQuery = z.output<typeof pageQuery>;

export const maxSearchLength = 120;
export const searchQuery = pageQuery.extend({ search: text(maxSearchLength).default('') });
export type SearchQuery = z.output<typeof searchQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

const fieldError = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldError>;

/** An RFC 9457 problem. */
export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  errors: z.array(fieldError).optional(),
});
export type ProblemBody = z.infer<typeof problem>;
