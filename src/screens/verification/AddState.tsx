import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Divider } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import { OptionList } from '@/components/primitives/OptionList';
import { Sheet } from '@/components/primitives/Sheet';
import { stateNames } from '@/helpers/format/stateNames';
import { useAddLicence } from '@/hooks/verification';
import type { State } from '@/types/states';

export function AddState({ listed }: { listed: State[] }): ReactNode {
  const addLicence = useAddLicence();
  const { report } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  async function add(state: State): Promise<void> {
    setIsOpen(false);
    report(await addLicence({ body: { state } }), `${stateNames[state]} added`);
  }
  return (
    <>
      <Divider />
      <Button
        kind="link"
        icon="plus"
        label="Add a state"
        onPress={() => setIsOpen(true)}
        needsConnection
      />
      {isOpen && (
        <Sheet title="Add a state" onClose={() => setIsOpen(false)}>
          <OptionList
            label="State"
            options={stateNames}
            chosen={listed}
            onPick={(state) => void add(state)}
          />
        </Sheet>
      )}
    </>
  );
}
