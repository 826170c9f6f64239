import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '@/components/primitives/Feedback';
import { useUnloadGuard } from '@/hooks/unloadGuard';

const unsavedChanges = {
  title: 'Leave without saving?',
  message: 'Your changes on this screen will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
};

/** Asks before Back, the sidebar or a reload drops work that is kept nowhere else. */
export function useLeaveGuard(hasUnsavedWork: boolean, question = unsavedChanges): void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  useUnloadGuard(hasUnsavedWork);
  usePreventRemove(hasUnsavedWork, ({ data }) => {
    void confirm({ ...question, isDestructive: true }).then(
      (isSure) => isSure && navigation.dispatch(data.action),
    );
  });
}
