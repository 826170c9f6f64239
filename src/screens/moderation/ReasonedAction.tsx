import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import type { Changes } from '@/helpers/wording/changes';
import { useSeen } from '@/hooks/seen';
import { useSheet } from '@/hooks/sheet';
import { moderationReason } from '@/types/moderation';
import type { Outcome } from '@/types/remote';
import { ReasonSheet } from '../reasons/ReasonSheet';

interface Props<Shown> {
  record: Shown;
  describe: Changes<NoInfer<Shown>>;
  verb: string;
  subject: string;
  consequence: string;
  success: string;
  act: (input: { body: { reason: string }; shown: Shown }) => Promise<Outcome<unknown>>;
}

/** A button that first asks for the reason that the facility will be given. */
export function ReasonedAction<Shown>({
  record,
  describe,
  verb,
  subject,
  consequence,
  success,
  act,
}: Props<Shown>): ReactNode {
  const sheet = useSheet<true>();
  const seen = useSeen(record, describe, sheet.isOpen);
  return (
    <>
      <Button
        kind="danger"
        label={verb}
        spokenLabel={`${verb}: ${subject}`}
        onPress={() => sheet.open(true)}
      />
      {sheet.subject && (
        <ReasonSheet
          sheet={sheet}
          seen={seen}
          title={`${verb} ${subject}?`}
          message={consequence}
          rule={moderationReason.shape.reason}
          hint="The facility reads this."
          confirmLabel={verb}
          success={success}
          isDestructive
          send={(reason) => act({ body: { reason }, shown: seen.record })}
        />
      )}
    </>
  );
}
