import type { User } from '@corklight/core/account';
import { suggestPrompts } from '@corklight/core/sommelier/suggestedPrompts';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { MascotAvatar } from '../components/art/MascotAvatar';
import { AppText } from '../components/common/AppText';
import { Gradient } from '../components/common/Gradient';
import { Row } from '../components/common/Layout';
import { QueryView } from '../components/common/QueryView';
import { Screen, ScrollContent } from '../components/common/Screen';
import { ChatFooter } from '../components/sommelier/ChatFooter';
import { ChatMenu } from '../components/sommelier/ChatMenu';
import { ChatSkeleton } from '../components/sommelier/ChatSkeleton';
import { ChatWelcome } from '../components/sommelier/ChatWelcome';
import { GuestInvitation } from '../components/sommelier/GuestInvitation';
import { MessageList } from '../components/sommelier/MessageList';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { usePalate } from '../hooks/usePalate';
import { useSommelierChat } from '../hooks/useSommelierChat';
import { useSommelierStatus } from '../hooks/useSommelierStatus';
import { useWineSummaries } from '../hooks/useWines';
import type { TabParams } from '../navigation/routes';
import { useMember } from '../stores/account';

const TITLE = 'Sommelier';

interface ChatProps {
  member: User;
  topicWineId: string | undefined;
  onChangeTopic(wineId: string | undefined): void;
}

function Chat({ member, topicWineId, onChangeTopic }: ChatProps) {
  const palate = usePalate();
  const chat = useSommelierChat(member.id);
  const { quota, hasBottles } = useSommelierStatus(member.id);
  const topicWine = useWineSummaries(topicWineId ? [topicWineId] : []).data?.[0] ?? null;
  const isNarrow = useIsNarrowWindow();
  const hasMessages = chat.messages.length > 0;
  useAnnouncement(chat.lastAnswer?.exchange.reply.text);

  const action = (
    <Row gap="xs">
      {quota && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={1.3}
          style={isNarrow && styles.narrowQuota}
        >
          {quota.remainingCount} left today
        </AppText>
      )}
      <ChatMenu chat={chat} />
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
    <Screen
      kind="tab"
      title={TITLE}
      leading={hasMessages && !isNarrow && <MascotAvatar size={40} />}
      action={action}
      background={<Gradient />}
      footer={footer}
      isScrollable={false}
    >
      {hasMessages ? (
        <MessageList chat={chat} />
      ) : (
        <ScrollContent>
          <QueryView query={chat.history} skeleton={<ChatSkeleton />}>
            {() => <ChatWelcome />}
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
  const member = useMember();
  return member ? (
    <Chat
      key={member.id}
      member={member}
      topicWineId={route.params?.wineId}
      onChangeTopic={wineId => navigation.setParams({ wineId })}
    />
  ) : (
    <Screen kind="tab" title={TITLE} background={<Gradient />}>
      <GuestInvitation />
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrowQuota: { maxWidth: 52, textAlign: 'right' },
});
