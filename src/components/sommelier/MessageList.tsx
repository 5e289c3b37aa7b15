import type { ChatMessage } from '@corklight/core/sommelier/chat';
import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ChatController } from '../../hooks/useSommelierChat';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { formatDay } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ReportSheet } from '../moderation/ReportSheet';
import { MessageBubble } from './MessageBubble';
import { ReplyFooter } from './ReplyFooter';
import { useReplyScroll } from './useReplyScroll';

function DayLabel({ timestamp }: { timestamp: number }) {
  return (
    <AppText variant="caption" isCentered style={styles.dayLabel}>
      {isToday(timestamp) ? 'Today' : formatDay(timestamp)}
    </AppText>
  );
}

/** The list is inverted, so the newest text stays in view while it grows or the keyboard opens. */
export function MessageList({ chat }: { chat: ChatController }) {
  const { messages, history, isStreaming, lastAnswer } = chat;
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { listProps, onReplyLayout } = useReplyScroll(isStreaming);

  function retryLatestQuestion(): void {
    const { text, wines } = messages[1];
    void chat.sendQuestion({ text, topicWine: wines[0] ?? null });
  }

  function loadEarlierMessages(): void {
    if (history.hasNextPage && !history.isFetching) {
      void history.fetchNextPage();
    }
  }

  function renderMessage({ item: message, index }: { item: ChatMessage; index: number }) {
    const previousMessage = messages[index + 1];
    const startsDay = !previousMessage || !isSameDay(previousMessage.createdAt, message.createdAt);
    const isLatest = index === 0;
    return (
      <View onLayout={isLatest ? onReplyLayout : undefined}>
        {startsDay && <DayLabel timestamp={message.createdAt} />}
        <MessageBubble message={message} />
        {message.role === 'assistant' && !(isLatest && isStreaming) && (
          <ReplyFooter
            reply={message}
            newFact={lastAnswer?.exchange.reply.id === message.id ? lastAnswer.newFact : null}
            onRetry={isLatest && !chat.isBusy ? retryLatestQuestion : undefined}
            onReport={() => setReportedId(message.id)}
          />
        )}
        {isLatest && isStreaming && <View style={styles.footerSpace} />}
      </View>
    );
  }

  return (
    <>
      <FlatList
        {...listProps}
        inverted
        data={messages}
        renderItem={renderMessage}
        onEndReached={loadEarlierMessages}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          history.hasNextPage ? (
            <Button
              label="Earlier messages"
              variant="plain"
              isLoading={history.isFetchingNextPage}
              onPress={loadEarlierMessages}
            />
          ) : null
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reportedId && (
        <ReportSheet kind="reply" targetId={reportedId} onClose={() => setReportedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In an inverted list, `flex-end` is the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.gutter },
  dayLabel: { paddingTop: spacing.sm },
  footerSpace: { height: MIN_TOUCH_SIZE },
});
