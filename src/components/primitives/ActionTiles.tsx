import { use, type ReactNode } from 'react';
import { minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { OnlineContext } from './OnlineContext';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  onPress: () => unknown;
  needsConnection?: boolean;
}

/** A row of equal actions on one thing, none of which is the screen's main one. */
export function ActionTiles({ actions }: { actions: Action[] }): ReactNode {
  const styles = useStyles();
  const isOnline = use(OnlineContext);
  return (
    <Row wraps gap="xs" align="stretch">
      {actions.map(({ icon, label, spokenLabel, onPress, needsConnection }) => (
        <Touchable
          key={label}
          aria-label={spokenLabel ?? label}
          disabled={needsConnection && !isOnline}
          onPress={() => void onPress()}
          style={styles.tile}
        >
          <Icon name={icon} color="accent" />
          <Text variant="tiny" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: '14%',
    minHeight: minTarget,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
