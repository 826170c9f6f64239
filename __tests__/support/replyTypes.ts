import type * as api from '@/types/api';
import type { Page, ReplyOf, RouteContract } from '@/types/contract';

type ValuesOf<Group> = Group extends unknown ? Group[keyof Group] : never;
type RoutesIn<Module> = Module extends unknown
  ? ValuesOf<Module[keyof Module & `${string}Routes`]> | Module[keyof Module & `${string}Route`]
  : never;
type AnyRoute = RoutesIn<ValuesOf<typeof api>>;

type Segments<Path> = Path extends `${infer Head}/${infer Rest}`
  ? [Head, ...Segments<Rest>]
  : [Path];
type Pattern<Path> = Path extends `${infer Head}/${infer Rest}`
  ? [Wildcard<Head>, ...Pattern<Rest>]
  : [Wildcard<Path>];
type Wildcard<Segment> = Segment extends `:${string}` ? string : Segment;
type WithoutQuery<Path> = Path extends `${infer Start}?${string}` ? Start : Path;

type Matching<Route, Path> = Route extends { path: infer Declared }
  ? Segments<Path> extends Pattern<Declared>
    ? Route
    : never
  : never;

/** As in the router, a fixed path wins over one with a parameter. */
type RouteAt<Routes, Path> = [Extract<Routes, { path: Path }>] extends [never]
  ? Matching<Routes, Path>
  : Extract<Routes, { path: Path }>;

type BodyOf<Route> = Route extends { givesFile: unknown }
  ? Buffer
  : Route extends RouteContract
    ? ReplyOf<Route>
    : never;

type OrAny<Type> = [Type] extends [never] ? any : Type;

/** The reply of the route that a literal or a template names. A path joined with `+` names none. */
export type ReplyAt<Method, Path> = string extends Path
  ? any
  : OrAny<BodyOf<RouteAt<Extract<AnyRoute, { method: Method }>, WithoutQuery<Path>>>>;

export type ItemAt<Path> = string extends Path
  ? any
  : ReplyAt<'GET', Path> extends Page<infer Item>
    ? Item
    : any;
