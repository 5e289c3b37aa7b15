import type { User } from '@corklight/core/account';
import { suggestPrompts } from '@corklight/core/sommelier/suggestedPrompts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MemberGate } from '../components/account/MemberGate';
import { AppText } from '../components/common/AppText';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen, ScrollContent } from '../components/common/Screen';
import { ChatFooter } from '../components/sommelier/ChatFooter';
import { ChatSkeleton } from '../components/sommelier/ChatSkeleton';
import { MessageList } from '../components/sommelier/MessageList';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalate } from '../hooks/usePalate';
import { useSommelierChat } from '../hooks/useSommelierChat';
import { useSommelierStatus } from '../hooks/useSommelierStatus';
import { useWineSummaries } from '../hooks/useWines';
import type { TabParams } from '../navigation/routes';

interface ChatProps {
  member: User;
  topicWineId: string | undefined;
  onChangeTopic(wineId: string | undefined): void;
}

function Chat({ member, topicWineId, onChangeTopic }: ChatProps) {
  const navigation = useNavigation();
  const palate = usePalate();
  const chat = useSommelierChat(member.id);
  const { quota, hasBottles } = useSommelierStatus(member.id);
  const topicWine = useWineSummaries(topicWineId ? [topicWineId] : []).data?.[0] ?? null;
  useAnnouncement(chat.lastAnswer?.exchange.reply.text);

  const action = (
    <Row gap="xs" style={styles.action}>
      {quota && <AppText variant="caption">{quota.remainingCount} left today</AppText>}
      <IconButton
        label="What the sommelier remembers"
        icon="bookmark-outline"
        onPress={() => navigation.navigate('SommelierMemory')}
      />
    </Row>
  );
  const footer = (
    <ChatFooter
      chat={chat}
      quota={quota}
      memberPrompts={suggestPrompts({ tier: member.tier, palate, hasBottles })}
      topicWine={topicWine}
      onChangeTopic={onChangeTopic}
    />
  );
  return (
    <Screen kind="tab" title="Sommelier" action={action} footer={footer} isScrollable={false}>
      {chat.messages.length > 0 ? (
        <MessageList chat={chat} />
      ) : (
        <ScrollContent>
          <QueryView query={chat.history} skeleton={<ChatSkeleton />}>
            {() => (
              <EmptyState
                scene="chat"
                title="No question is too simple"
                hint="Ask for a pick, a match for dinner or what a word means. Tell me what you love, and I’ll remember it."
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

export function SommelierScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Sommelier'>) {
  return (
    <MemberGate kind="tab" title="Sommelier" purpose="ask the sommelier">
      {member => (
        <Chat
          member={member}
          topicWineId={route.params?.wineId}
          onChangeTopic={wineId => navigation.setParams({ wineId })}
        />
      )}
    </MemberGate>
  );
}

const styles = StyleSheet.create({
  action: { flexShrink: 1 },
});
