import type { ReactNode } from 'react';
import { radius, space, type Space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { PlainView } from './Plain';
import { gapOf } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  gap?: Space;
  isTinted?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** Takes its holder's height, to match its neighbours in a grid. */
  fills?: boolean;
  testID?: string;
}

export function Card({ children, gap = 'md', isTinted, onPress, fills, testID }: Props): ReactNode {
  const styles = useStyles();
  const shared = {
    testID,
    children,
    style: [styles.card, isTinted && styles.tinted, fills && styles.fills, gapOf(gap)],
  };
  return onPress ? <Touchable {...shared} onPress={() => onPress()} /> : <PlainView {...shared} />;
}

export function Divider(): ReactNode {
  return <PlainView style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tinted: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  fills: { flexGrow: 1 },
  divider: { height: 1, backgroundColor: colors.line },
}));
