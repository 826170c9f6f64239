import type { ReactNode } from 'react';
import type { Weight } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  text: string;
  detail?: string | null;
  weight?: Weight;
  /** Cuts a long text short. */
  textLines?: number;
  children?: ReactNode;
}

/** A row's text with its finer print beneath. It takes the room that the row leaves. */
export function TwoLines({ text, detail, weight, textLines, children }: Props): ReactNode {
  return (
    <Stack gap="none" grows>
      <Text weight={weight} numberOfLines={textLines} ellipsizeMode="tail">
        {text}
      </Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}
