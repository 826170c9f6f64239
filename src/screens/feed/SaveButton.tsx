import { use, useState, type ReactNode } from 'react';
import { useFeedback } from '@/components/primitives/Feedback';
import { Icon } from '@/components/primitives/Icon';
import { OnlineContext } from '@/components/primitives/OnlineContext';
import { PlainView } from '@/components/primitives/Plain';
import { Touchable } from '@/components/primitives/Touchable';
import { minTarget, radius, space } from '@/components/theme/tokens';
import { makeStyles } from '@/components/theme/useTheme';
import { useSaveJob, useUnsaveJob } from '@/hooks/feed';
import type { FeedCard } from '@/types/feed';

export function SaveButton({ job }: { job: FeedCard }): ReactNode {
  const styles = useStyles();
  const isOnline = use(OnlineContext);
  const { report } = useFeedback();
  const save = useSaveJob();
  const unsave = useUnsaveJob();
  // The tap shows at once, until the job is read again or the list reuses this button for another.
  const [tapped, setTapped] = useState<{ job: FeedCard; isSaved: boolean }>();
  const isSaved = tapped?.job === job ? tapped.isSaved : job.isSaved;

  async function toggle(): Promise<void> {
    setTapped({ job, isSaved: !isSaved });
    const outcome = await (isSaved ? unsave : save)({ params: { id: job.id } });
    if (!report(outcome, isSaved ? 'Removed from saved jobs' : 'Job saved')) setTapped(undefined);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={`Save ${job.title}`}
      aria-checked={isSaved}
      disabled={!isOnline}
      onPress={() => void toggle()}
      style={styles.target}
    >
      <PlainView style={[styles.mark, isSaved && styles.saved]}>
        <Icon name="bookmark" color={isSaved ? 'onAccent' : 'muted'} />
      </PlainView>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    width: minTarget,
    height: minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  mark: { padding: space.sm, borderRadius: radius.round },
  saved: { backgroundColor: colors.accent },
}));
