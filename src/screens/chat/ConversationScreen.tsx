import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/primitives/ListRow';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen } from '@/components/primitives/Screen';
import { ScreenFrame, usePageStyle } from '@/components/primitives/ScreenFrame';
import { makeStyles } from '@/components/theme/useTheme';
import { useConversation, useThread } from '@/hooks/chat';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { Composer } from './Composer';
import { ReportOrBlock, UnblockButton } from './ReportOrBlock';
import { Thread } from './Thread';

export default function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { id } = route.params;
  const go = useGo();
  const styles = useStyles();
  const page = usePageStyle('single');
  const conversation = useConversation(id);
  const thread = useThread(id, conversation.data?.latest);
  if (!conversation.data)
    return <PendingScreen title="Conversation" onBack={go.back} remote={conversation} />;

  const { withName, jobTitle, applicationId, closedBecause, hasBlocked } = conversation.data;
  const openApplication = (): void => go.to('Application', { id: applicationId });
  return (
    <ScreenFrame
      title={withName}
      onBack={go.back}
      actions={<ReportOrBlock key={id} conversation={conversation.data} />}
      footer={
        closedBecause ? (
          <Notice icon="lock" message={closedBecause}>
            {hasBlocked && <UnblockButton conversation={conversation.data} />}
          </Notice>
        ) : (
          <Composer conversationId={id} />
        )
      }
    >
      <View style={styles.subject}>
        <View style={page}>
          <ListRow icon="file-text" title={jobTitle} onPress={openApplication} />
        </View>
      </View>
      <Thread conversation={conversation.data} thread={thread} onStepPress={openApplication} />
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  subject: { borderBottomWidth: 1, borderBottomColor: colors.line },
}));
