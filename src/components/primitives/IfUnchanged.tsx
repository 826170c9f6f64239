import type { ReactNode } from 'react';
import type { Seen } from '@/types/remote';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

export function ChangeNotice({
  message,
  changes,
}: {
  message: string;
  changes: string[];
}): ReactNode {
  return (
    <Notice tone="warning" message={message}>
      {changes.map((change) => (
        <Text key={change} variant="small">
          {change}
        </Text>
      ))}
    </Notice>
  );
}

interface Props {
  seen: Seen<unknown> | undefined;
  continueLabel?: string;
  /** Clears a refusal that the change had caused. */
  onContinue?: () => void;
  /** The button that commits the step. */
  children: ReactNode;
}

/** Holds a step back while its record differs from what was seen, and says how it does. */
export function IfUnchanged({ seen, continueLabel, onContinue, children }: Props): ReactNode {
  if (!seen?.changes.length) return children;
  return (
    <>
      <ChangeNotice message="This changed while you were looking at it." changes={seen.changes} />
      <Button
        kind="secondary"
        label={continueLabel ?? 'Continue with these changes'}
        onPress={() => {
          seen.accept();
          onContinue?.();
        }}
      />
    </>
  );
}
