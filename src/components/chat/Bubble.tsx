import type { ReactNode } from 'react';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';

interface Props {
  /** On the right, as everything from the reader's side is. */
  isOwnSide: boolean;
  /** Not stored by the server yet. */
  isHeld?: boolean;
  body: string;
  attachment?: ReactNode;
  /** Under the bubble: who and when, or why it waits. */
  caption?: ReactNode;
}

export function Bubble({ isOwnSide, isHeld, body, attachment, caption }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs" align={isOwnSide ? 'flex-end' : 'flex-start'}>
      <Stack
        gap="xs"
        style={[styles.bubble, isOwnSide ? styles.own : styles.other, isHeld && styles.held]}
      >
        {attachment}
        {body ? (
          <Text selectable testID={isHeld ? 'held message' : 'message'}>
            {body}
          </Text>
        ) : null}
      </Stack>
      {caption}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  own: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.accentTint,
    backgroundColor: colors.accentTint,
  },
  other: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  held: { borderStyle: 'dashed', borderColor: colors.inputEdge, backgroundColor: colors.canvas },
}));
