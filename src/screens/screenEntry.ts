import type { ComponentType } from 'react';
import { deferred, type Deferred } from '@/components/primitives/deferred';
import type { ScreenProps } from '@/hooks/navigation';
import type { ScreenName } from '@/types/addresses';
import type { Role } from '@/types/vocabulary';

export interface ScreenEntry {
  name: ScreenName;
  /** Shown in the browser's tab and history. */
  title: string;
  roles: readonly Role[];
  component: ComponentType<object> & Partial<Pick<Deferred<object>, 'preload'>>;
}

/** Declares a screen. The web app fetches its code apart from the rest. */
export function screen<Name extends ScreenName>(
  name: Name,
  title: string,
  roles: readonly Role[],
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>,
): ScreenEntry {
  return { name, title, roles, component: deferred(load) as Deferred<object> };
}

/** Declares a screen that most visits open with. Its code comes with the app's own. */
export function homeScreen<Name extends ScreenName>(
  name: Name,
  title: string,
  roles: readonly Role[],
  component: ComponentType<ScreenProps<Name>>,
): ScreenEntry {
  return { name, title, roles, component: component as ComponentType<object> };
}
