import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useSheet } from '@/hooks/sheet';
import { moderationReason } from '@/types/moderation';
import type { Outcome } from '@/types/remote';
import { ReasonSheet } from '../reasons/ReasonSheet';

interface Props {
  verb: string;
  subject: string;
  consequence: string;
  success: string;
  act: (body: { reason: string }) => Promise<Outcome<unknown>>;
}

/** A button that first asks for the reason that the facility will be given. */
export function ReasonedAction({ verb, subject, consequence, success, act }: Props): ReactNode {
  const sheet = useSheet<true>();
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
          title={`${verb} ${subject}?`}
          message={consequence}
          rule={moderationReason.shape.reason}
          hint="The facility reads this."
          confirmLabel={verb}
          success={success}
          isDestructive
          send={(reason) => act({ reason })}
        />
      )}
    </>
  );
}
