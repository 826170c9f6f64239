import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Remote } from '@/types/remote';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { OnlineContext } from './OnlineContext';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step, as a button. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="md" align="center" style={styles.empty}>
      <View style={styles.halo}>
        <Icon name={icon} size={24} color="accent" />
      </View>
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="muted" isCentered>
          {message}
        </Text>
      ) : null}
      {action}
    </Stack>
  );
}

export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="md" role="progressbar" aria-label="Loading">
      {[0, 1, 2].map((card) => (
        <Card key={card}>
          <View style={[styles.bar, { width: '40%', height: 28 }]} />
          <View style={[styles.bar, { width: '75%' }]} />
          <View style={[styles.bar, { width: '55%' }]} />
        </Card>
      ))}
    </Stack>
  );
}

/** Stands in for data that has not arrived: a skeleton, or the failure with "Try again". */
export function Pending({ remote }: { remote: Remote<unknown> }): ReactNode {
  const { failure, refresh } = remote;
  const isOnline = use(OnlineContext);
  if (!failure) return <Skeleton />;
  if (!isOnline)
    return (
      <EmptyState
        icon="wifi-off"
        title="Not on this device yet"
        message="This opens by itself when you reconnect."
      />
    );
  return (
    <EmptyState
      icon={failure.status === 404 ? 'search' : 'alert-circle'}
      title={failure.status === 404 ? 'Nothing here' : 'This did not load'}
      message={failure.message}
      action={<Button kind="secondary" label="Try again" onPress={async () => await refresh()} />}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  empty: {
    maxWidth: 400,
    alignSelf: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  halo: { padding: space.lg, borderRadius: radius.round, backgroundColor: colors.accentTint },
  bar: { height: 14, borderRadius: radius.badge, backgroundColor: colors.line },
}));
