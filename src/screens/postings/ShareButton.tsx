import type { ReactNode } from 'react';
import { IconButton } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { shareLink } from '@/helpers/device/links';
import { serverUrl } from '@/helpers/device/serverUrl';
import { sharedAddressOf } from '@/helpers/format/jobLink';
import { formatPay } from '@/helpers/wording/pay';
import type { Posting } from '@/types/postings';

export function useShareJob(job: Posting): () => Promise<void> {
  const { toast } = useFeedback();
  return async () => {
    const title = `${job.title}, ${formatPay(job)}`;
    const news = await shareLink(title, serverUrl + sharedAddressOf(job));
    if (news) toast(news);
  };
}

/** For a screen's header. */
export function ShareButton({ job }: { job: Posting }): ReactNode {
  return <IconButton icon="share" label="Share this job" onPress={useShareJob(job)} />;
}
