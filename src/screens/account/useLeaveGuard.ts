import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '@/components/primitives/Feedback';

/** Asks before Back, by button or gesture, drops what was typed. */
export function useLeaveGuard(hasChanges: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirm({
      title: 'Leave without saving?',
      message: 'Your changes on this screen will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isSure) => isSure && navigation.dispatch(data.action));
  });
}
