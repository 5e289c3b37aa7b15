import { appendVintage, formatVintage } from '@corklight/core/vintage';
import { formatWineTitle, WINE_TYPE_LABELS, type WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { describeRating, RatingSummary } from './RatingSummary';
import { MatchBadge, WineTypeBadge } from './WineBadges';
import { getWineHeading } from './wineHeading';
import { WinePicture } from './WinePicture';

interface WineRowProps {
  wine: WineSummary;
  /** Without it, the row is static. */
  onPress?: () => void;
  matchScore?: number | null;
}

export function getWineAccessibleLabel(wine: WineSummary, matchScore: number | null): string {
  return joinDetails(
    formatWineTitle(wine),
    formatVintage(wine),
    WINE_TYPE_LABELS[wine.type],
    matchScore !== null && `${matchScore}% match`,
    describeRating(wine.ratingAvg, wine.ratingCount),
  );
}

export function WineRow({ wine, onPress, matchScore = null }: WineRowProps) {
  const { title, subtitle } = getWineHeading(wine);
  const content = (
    <Row gap="md">
      <WinePicture wine={wine} width={68} height={92} />
      <Column isFlexible gap="xs">
        <AppText variant="strong" numberOfLines={3}>
          {appendVintage(title, wine)}
        </AppText>
        <AppText variant="small" numberOfLines={1}>
          {subtitle}
        </AppText>
        <Row isWrapping>
          <WineTypeBadge type={wine.type} />
          {matchScore !== null && <MatchBadge score={matchScore} />}
          <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
        </Row>
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable
      label={getWineAccessibleLabel(wine, matchScore)}
      onPress={onPress}
      style={styles.target}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.sm },
});
