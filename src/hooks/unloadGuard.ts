import { useEffect } from 'react';
import { askBeforeUnload } from '@/helpers/device/unload';

/** For work that lives only in the page, such as bank details, which the device must not store. */
export function useUnloadGuard(hasUnsavedWork: boolean): void {
  useEffect(() => (hasUnsavedWork ? askBeforeUnload() : undefined), [hasUnsavedWork]);
}
