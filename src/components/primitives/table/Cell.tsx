import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';

export const CellLook = createContext({ isStrong: false, isNumeric: false });

/** A table cell's text, with small print under it. */
export function Cell({
  text,
  detail,
}: {
  text: string;
  detail?: string | null | false;
}): ReactNode {
  const { isStrong, isNumeric } = use(CellLook);
  const style = isNumeric && styles.number;
  return (
    <Stack gap="none" style={styles.lines}>
      <Text variant="label" weight={isStrong ? 600 : 400} isTabular={isNumeric} style={style}>
        {text}
      </Text>
      {!!detail && (
        <Text variant="small" color="muted" style={style}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'stretch' },
  number: { textAlign: 'right' },
});
