import type { PublicReview } from '@corklight/core/reviews';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsReported } from '../../hooks/useModeration';
import { spacing } from '../../theme/scales';
import { formatDay } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { Card, Column, Row } from '../common/Layout';
import { Stars } from '../common/Stars';
import { TierBadge } from '../wine/WineBadges';

interface ReviewItemProps {
  review: PublicReview;
  onOpenMenu?: () => void;
  children?: ReactNode;
}

export function ReviewItem({ review, onOpenMenu, children }: ReviewItemProps) {
  const isReported = useIsReported(review.id);
  const authorName = review.authorName ?? 'Former member';
  return (
    <Card role="article" style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible gap="xs">
          <Row isWrapping style={styles.line}>
            <AppText variant="strong">{review.isOwn ? 'Your review' : authorName}</AppText>
            <TierBadge tier={review.authorTier} />
          </Row>
          <Row isWrapping style={styles.line}>
            <Stars value={review.stars} />
            <AppText variant="caption">
              {joinDetails(formatDay(review.createdAt), review.editedAt !== null && 'Edited')}
            </AppText>
          </Row>
        </Column>
        {onOpenMenu && (
          <IconButton
            label={`Options for ${review.isOwn ? 'your review' : `the review by ${authorName}`}`}
            icon="ellipsis-horizontal"
            color="secondary"
            size={20}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        )}
      </Row>
      <AppText>{review.text}</AppText>
      {isReported && <IconNote icon="flag-outline" text="You reported this review." />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  header: { alignItems: 'flex-start' },
  line: { rowGap: spacing.xs },
  menuButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
