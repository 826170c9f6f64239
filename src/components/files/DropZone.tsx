import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '@/types/files';
import { radius, space } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { useFileDrop } from './useFileDrop';

export function DropZone({
  children,
  onDrop,
}: {
  children: ReactNode;
  onDrop: (file: PickedFile) => void;
}): ReactNode {
  const styles = useStyles();
  const zone = useRef<View>(null);
  const isOver = useFileDrop(zone, onDrop);
  return (
    <View ref={zone} testID="drop zone" style={[styles.zone, isOver && styles.over]}>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  zone: {
    minHeight: 68,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.control,
    borderColor: colors.inputEdge,
    backgroundColor: colors.surface,
  },
  over: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
