import type { ReactNode } from 'react';
import { formatExclusion, type Excludable } from '@/helpers/wording/exclusion';
import { Notice } from '../primitives/Notice';

/** Draws nothing unless the radiologist is excluded. */
export function ExclusionNotice({ about }: { about: Excludable }): ReactNode {
  return <Notice tone="danger" message={formatExclusion([about])} />;
}
