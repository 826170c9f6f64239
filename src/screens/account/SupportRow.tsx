import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListRow } from '@/components/primitives/ListRow';
import { useSupportEmail } from '@/hooks/session';

export function SupportRow(): ReactNode {
  const address = useSupportEmail();
  const { toast } = useFeedback();
  if (!address) return null;
  const write = (): Promise<void> =>
    Linking.openURL(`mailto:${address}`).catch(() =>
      toast(`No mail app is set up. Write to ${address}`),
    );
  return (
    <ListRow
      icon="life-buoy"
      title="Contact support"
      detail={address}
      onPress={() => void write()}
    />
  );
}
