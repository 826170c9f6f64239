import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime, stepLabels } from '@/helpers/wording/thread';
import type { Step } from '@/types/chat';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { minTarget, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

/** A step of the hire, between the messages. It leads to the application. */
export function StepLine({ step, onPress }: { step: Step; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.line}>
      <View style={styles.rule} />
      <Text variant="small" weight={600} color="accent" isCentered>
        {stepLabels[step.step]}
        <Text variant="small" color="muted">{` · ${formatTime(step.sentAt)}`}</Text>
      </Text>
      <Icon name="chevron-right" size={14} />
      <View style={styles.rule} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  line: { minHeight: minTarget, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
}));
