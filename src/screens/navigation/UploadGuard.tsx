import { useMemo, useState, type ReactNode } from 'react';
import { UploadsContext, type Uploads } from '@/hooks/files';
import { useLeaveGuard } from './useLeaveGuard';

const stillUploading = {
  title: 'A file is still uploading',
  message: 'If you leave now, you may have to attach it again.',
  confirmLabel: 'Leave without it',
  cancelLabel: 'Wait for it',
};

/** Around every page: knows its uploads, and asks before it is left while one is under way. */
export function UploadGuard({ children }: { children: ReactNode }): ReactNode {
  const [underWay, setUnderWay] = useState<Promise<unknown>[]>([]);
  useLeaveGuard(underWay.length > 0, stillUploading);
  const uploads = useMemo<Uploads>(
    () => ({
      isUploading: underWay.length > 0,
      allArrived: async () => (await Promise.all(underWay)).every(Boolean),
      track(upload) {
        setUnderWay((all) => [...all, upload]);
        void upload.finally(() => setUnderWay((all) => all.filter((one) => one !== upload)));
        return upload;
      },
    }),
    [underWay],
  );
  return <UploadsContext value={uploads}>{children}</UploadsContext>;
}
