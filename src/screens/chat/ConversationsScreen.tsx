import type { ReactNode } from 'react';
import { ConversationCard } from '@/components/chat/ConversationCard';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { dayAt } from '@/helpers/calendar/days';
import { formatUnsent } from '@/helpers/wording/thread';
import { useAccount, useNow } from '@/hooks/account';
import { useAllHeldMessages, useConversations } from '@/hooks/chat';
import { useGo } from '@/hooks/navigation';

const whenEmpty = {
  facility: {
    message: 'A conversation opens with each radiologist who applies to one of your postings.',
    label: 'See your postings',
    opens: 'Postings',
  },
  radiologist: {
    message: 'A conversation with the facility opens when you apply to its job.',
    label: 'Browse jobs',
    opens: 'Feed',
  },
} as const;

export default function ConversationsScreen(): ReactNode {
  const go = useGo();
  const { user, facility } = useAccount();
  const today = dayAt(useNow());
  const held = useAllHeldMessages();
  const { message, label, opens } = whenEmpty[facility ? 'facility' : 'radiologist'];
  return (
    <ListScreen
      title="Conversations"
      list={useConversations()}
      empty={
        <EmptyState
          icon="message-circle"
          title="No conversations yet"
          message={message}
          action={<Button label={label} onPress={() => go.to(opens)} />}
        />
      }
      renderItem={(conversation) => (
        <ConversationCard
          conversation={conversation}
          readerId={user.id}
          today={today}
          warning={formatUnsent(
            held.filter(({ conversationId }) => conversationId === conversation.id),
          )}
          onPress={() => go.to('Conversation', { id: conversation.id })}
        />
      )}
    />
  );
}
