import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../primitives/Icon';
import { PlainView } from '../primitives/Plain';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { minTarget, radius, sidebarWidth, space } from '../theme/tokens';
import { makeStyles, useIsTight } from '../theme/useTheme';

export interface NavItem {
  label: string;
  icon: IconName;
  isCurrent: boolean;
  /** Unread messages or things to do. */
  count: number;
  onPress: () => void;
}

function linkProps({
  label,
  count,
  isCurrent,
  onPress,
}: NavItem): { onPress: () => void } & Record<string, unknown> {
  return {
    role: 'link',
    'aria-label': count > 0 ? `${label}, ${count} waiting` : label,
    'aria-current': isCurrent ? 'page' : undefined,
    accessibilityState: { selected: isCurrent },
    onPress: () => onPress(),
  };
}

function Count({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <PlainView style={styles.count}>
      <Text variant="tiny" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </PlainView>
  );
}

export function TabBar({ items }: { items: NavItem[] }): ReactNode {
  const styles = useStyles();
  const isTight = useIsTight();
  return (
    <Row
      role="navigation"
      gap="none"
      style={[styles.tabBar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {items.map((item) => {
        const color = item.isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={item.label}
            {...linkProps(item)}
            style={[styles.tab, isTight && styles.tightTab]}
          >
            <Icon name={item.icon} size={22} color={color} />
            <Text
              variant="tiny"
              weight={500}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.tabLabel}
            >
              {item.label}
            </Text>
            <PlainView style={styles.tabCount}>
              <Count count={item.count} />
            </PlainView>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function Sidebar({ title, items }: { title: string; items: NavItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <Stack role="navigation" gap="xs" style={styles.sidebar}>
      <Text variant="heading" style={styles.sidebarTitle}>
        {title}
      </Text>
      {items.map((item) => {
        const color = item.isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={item.label}
            {...linkProps(item)}
            style={[styles.link, item.isCurrent && styles.currentLink]}
          >
            <Icon name={item.icon} color={color} />
            <Text weight={500} color={color} style={styles.linkLabel}>
              {item.label}
            </Text>
            <Count count={item.count} />
          </Touchable>
        );
      })}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  tabBar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
  },
  tightTab: { flexBasis: 'auto', minWidth: minTarget },
  tabLabel: { fontSize: 11 },
  tabCount: { position: 'absolute', top: space.xs, left: '54%' },
  count: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  sidebar: {
    width: sidebarWidth,
    padding: space.md,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.surface,
  },
  sidebarTitle: { padding: space.md, paddingBottom: space.lg },
  link: {
    minHeight: minTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  currentLink: { backgroundColor: colors.accentTint },
  linkLabel: { flex: 1 },
}));
