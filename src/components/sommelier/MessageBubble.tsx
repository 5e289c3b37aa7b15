import { getArticle } from '@corklight/core/guide/guide';
import { getStyle } from '@corklight/core/knowledge/styles';
import type { ChatMessage, PageLink } from '@corklight/core/sommelier/chat';
import { splitMentions, type TextSegment } from '@corklight/core/sommelier/splitMentions';
import { formatWineTitle } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { MascotAvatar } from '../art/MascotAvatar';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { SkeletonGroup } from '../common/Skeleton';
import { ArticleRow } from '../guide/ArticleRow';
import { StyleRow } from '../styles/StyleRow';
import { WineLinkRow } from '../wine/WineLinkRow';

const AVATAR_SIZE = 36;

interface MessageProps {
  message: ChatMessage;
}

function QuestionBubble({ message }: MessageProps) {
  return (
    <Column gap="xs" style={[styles.bubble, styles.question]}>
      {message.wines.map(wine => (
        <AppText key={wine.id} variant="caption" color="accentDeep">
          About {formatWineTitle(wine)}
        </AppText>
      ))}
      <AppText selectable variant="strong" color="accentDeep">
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

  function openMention({ wine, link }: TextSegment): void {
    if (wine) {
      navigation.navigate('Wine', { wineId: wine.id });
    } else if (link?.kind === 'style') {
      navigation.navigate('Style', { styleId: link.id });
    } else if (link) {
      navigation.navigate('GuideArticle', { articleId: link.id });
    }
  }

  return (
    <AppText selectable color="heading">
      {splitMentions(message).map((segment, index) =>
        segment.wine || segment.link ? (
          <AppText
            key={index}
            role="link"
            color="selectedText"
            style={styles.link}
            onPress={() => openMention(segment)}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

/** Renders nothing for a page that only a newer release has. */
function PageCard({ link: { kind, id } }: { link: PageLink }) {
  const article = kind === 'article' && getArticle(id);
  const wineStyle = kind === 'style' && getStyle(id);
  return article || wineStyle ? (
    <View style={[surfaceStyles.card, styles.card]}>
      {article && <ArticleRow article={article} detail="Wine guide" />}
      {wineStyle && <StyleRow wineStyle={wineStyle} />}
    </View>
  ) : null;
}

function ReplyBubble({ message }: MessageProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Column gap="sm">
      <Row style={styles.replyRow}>
        {!isNarrow && <MascotAvatar size={AVATAR_SIZE} />}
        <View style={[styles.bubble, styles.reply]}>
          {message.text === '' ? <TypingIndicator /> : <ReplyText message={message} />}
        </View>
      </Row>
      {message.wines.map(wine => (
        <View key={wine.id} style={[surfaceStyles.card, styles.card]}>
          <WineLinkRow wine={wine} request={wine.request} />
        </View>
      ))}
      {message.links.map(link => (
        <PageCard key={link.kind + link.id} link={link} />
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
    marginTop: spacing.md,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.heading,
  },
  replyRow: { alignItems: 'flex-start', paddingTop: spacing.md },
  reply: { flexShrink: 1, borderTopLeftRadius: spacing.xs, backgroundColor: colors.translucent },
  link: { fontWeight: '700' },
  card: { paddingHorizontal: spacing.md },
  dots: { paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.heading },
});
