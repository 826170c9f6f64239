import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { agreementTransitions } from '@/helpers/rules/agreements';
import { allows } from '@/helpers/rules/transitions';
import { useCancelAgreement, useEndAgreement, useSide } from '@/hooks/agreements';
import { useSheet } from '@/hooks/sheet';
import { closing, type Agreement } from '@/types/agreements';
import type { Side } from '@/types/vocabulary';
import { ReasonSheet } from '../reasons/ReasonSheet';

const wording = {
  cancel: { verb: 'Cancel', success: 'Agreement cancelled' },
  end: { verb: 'End', success: 'Agreement ended' },
};
type Action = keyof typeof wording;

function consequenceOf(action: Action, { type, endOn }: Agreement, side: Side): string {
  if (type === 'permanent' && side === 'facility') {
    return action === 'cancel'
      ? 'The opening returns. The placement invoice stands until the operator, who sees your reason, has reviewed whether a hire took place.'
      : 'The placement invoice stands. If the radiologist leaves within 90 days of the start, you can claim under the guarantee.';
  }
  if (action === 'cancel') {
    const readers =
      type === 'permanent' ? 'The facility and the operator see' : 'The other side sees';
    return `It costs nothing, and ${endOn === null ? 'the opening returns' : 'its days return'} to the posting. ${readers} your reason.`;
  }
  return type === 'permanent'
    ? 'It costs nothing, and it ends today.'
    : `It costs nothing, and it ends today. Work up to today can still be logged, and is confirmed, billed and paid as usual.${endOn === null ? '' : ' Later days return to the posting.'}`;
}

/** Offers to cancel until both have signed, and to end afterwards. */
export function CloseAgreement({ agreement }: { agreement: Agreement }): ReactNode {
  const side = useSide();
  const writes = { cancel: useCancelAgreement(), end: useEndAgreement() };
  const sheet = useSheet<Action>();
  const allowed = (['cancel', 'end'] as const).find((action) =>
    allows(agreementTransitions[action], agreement.status),
  );
  // The sheet keeps its own action, so that a signature meanwhile cannot turn Cancel into End.
  const asked = sheet.subject;
  return (
    <>
      {allowed && (
        <Button
          kind="danger"
          label={`${wording[allowed].verb} agreement`}
          onPress={() => sheet.open(allowed)}
          needsConnection
        />
      )}
      {asked && (
        <ReasonSheet
          sheet={sheet}
          title={`${wording[asked].verb} this agreement?`}
          message={`${consequenceOf(asked, agreement, side)} This cannot be undone.`}
          confirmLabel={`${wording[asked].verb} it`}
          success={wording[asked].success}
          rule={closing.shape.reason.unwrap()}
          isDestructive
          send={(reason) => writes[asked]({ params: { id: agreement.id }, body: { reason } })}
        />
      )}
    </>
  );
}
