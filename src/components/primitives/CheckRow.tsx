import type { ReactNode } from 'react';
import { minTarget, radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  /** `mixed` is for a row that stands for several things, of which some are ticked. */
  isChecked: boolean | 'mixed';
  onPress: () => void;
  warning?: string | false | null;
  amount?: string | null;
}

/** One of several things to tick, with what it is worth. */
export function CheckRow({ label, detail, isChecked, onPress, warning, amount }: Props): ReactNode {
  const styles = useStyles();
  const icon = isChecked === 'mixed' ? 'minus-square' : isChecked ? 'check-square' : 'square';
  return (
    <Touchable
      role="checkbox"
      aria-label={[label, detail, warning, amount].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.row, isChecked !== false && styles.checked]}
    >
      <Icon name={icon} size={20} color={isChecked ? 'accent' : 'muted'} />
      <Row grows wraps spreads>
        <Row wraps style={styles.name}>
          <Text weight={600}>{label}</Text>
          {detail && (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          )}
          {warning && <Badge tone="warning" label={warning} />}
        </Row>
        {amount && <Text weight={500}>{amount}</Text>}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: minTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  name: { flexShrink: 1 },
}));
