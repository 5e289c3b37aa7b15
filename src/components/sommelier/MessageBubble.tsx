import type { ChatMessage } from '@corklight/core/sommelier/chat';
import { splitMentions } from '@corklight/core/sommelier/splitMentions';
import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { SkeletonGroup } from '../common/Skeleton';
import { WineLinkRow } from '../wine/WineLinkRow';

interface MessageProps {
  message: ChatMessage;
}

function QuestionBubble({ message }: MessageProps) {
  return (
    <Column gap="xs" style={[styles.bubble, styles.question]}>
      {message.wines.map(wine => (
        <AppText key={wine.id} variant="caption" color="onAccent">
          About {formatWineTitle(wine)}
        </AppText>
      ))}
      <AppText selectable color="onAccent">
        {message.text}
      </AppText>
    </Column>
  );
}

function TypingIndicator() {
  return (
    <SkeletonGroup>
      <Row gap="xs" style={styles.dots}>
        {range(3).map(index => (
          <View key={index} style={styles.dot} />
        ))}
      </Row>
    </SkeletonGroup>
  );
}

function ReplyText({ message }: MessageProps) {
  const navigation = useNavigation();
  return (
    <AppText selectable color="heading">
      {splitMentions(message).map(({ text, wine }, index) =>
        wine ? (
          <AppText
            key={index}
            role="link"
            color="accentText"
            style={styles.link}
            onPress={() => navigation.navigate('Wine', { wineId: wine.id })}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

function ReplyBubble({ message }: MessageProps) {
  return (
    <Column gap="sm">
      <View style={[styles.bubble, styles.reply]}>
        {message.text === '' ? <TypingIndicator /> : <ReplyText message={message} />}
      </View>
      {message.wines.map(wine => (
        <View key={wine.id} style={styles.wineCard}>
          <WineLinkRow wine={wine} />
        </View>
      ))}
    </Column>
  );
}

/** Memoized, so that a chunk renders only the reply that it extends. */
export const MessageBubble = memo(({ message }: MessageProps) =>
  message.role === 'user' ? (
    <QuestionBubble message={message} />
  ) : (
    <ReplyBubble message={message} />
  ),
);

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginVertical: spacing.md,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.accent,
  },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderTopLeftRadius: radii.badge,
    backgroundColor: colors.card,
  },
  link: { fontWeight: '700' },
  wineCard: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
  },
  dots: { paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accentText },
});
