import { useEffect } from 'react';
import { tieCrashReportsTo } from '@/helpers/device/crashReports';
import { useSession } from './session';

export function useCrashReports(): void {
  const userId = useSession().account?.user.id ?? null;
  useEffect(() => tieCrashReportsTo(userId), [userId]);
}
