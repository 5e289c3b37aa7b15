import type { Verdict } from '@corklight/core/advice/judgeWine';
import { formatWinePrice, type PriceRange } from '@corklight/core/advice/price';
import { appendVintage, formatVintage } from '@corklight/core/vintage';
import { formatWineTitle, WINE_TYPE_LABELS, type WineSummary } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { WineBadgeRows } from '../advice/WineBadgeRows';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { describeRating } from './RatingSummary';
import { getWineHeading } from './wineHeading';
import { WinePicture } from './WinePicture';

interface WineRowProps {
  wine: WineSummary;
  /** Without it, the row is static. */
  onPress?: () => void;
  matchScore?: number | null;
  verdict?: Verdict | null;
  /** The prices that the member asked for. */
  priceRange?: PriceRange | null;
  /** Pass false where the member compares the row with a real label. */
  hasPicture?: boolean;
}

export function getWineAccessibleLabel(
  wine: WineSummary,
  matchScore: number | null,
  verdict: Verdict | null = null,
  priceRange?: PriceRange | null,
): string {
  return joinDetails(
    formatWineTitle(wine),
    formatVintage(wine),
    WINE_TYPE_LABELS[wine.type],
    formatWinePrice(wine, priceRange),
    verdict?.title,
    matchScore !== null && `${matchScore}% match`,
    describeRating(wine.ratingAvg, wine.ratingCount),
  );
}

export function WineRow({
  wine,
  onPress,
  matchScore = null,
  verdict = null,
  priceRange,
  hasPicture = true,
}: WineRowProps) {
  const { title, subtitle } = getWineHeading(wine);
  // Beside the picture in a narrow window, each badge would take a line of its own.
  const isNarrow = useIsNarrowWindow();
  const badges = (
    <WineBadgeRows wine={wine} verdict={verdict} matchScore={matchScore} priceRange={priceRange} />
  );
  const content = (
    <Column gap="sm">
      <Row gap="md">
        {hasPicture && <WinePicture wine={wine} width={68} height={92} />}
        <Column isFlexible gap="xs">
          <AppText variant="strong" numberOfLines={4}>
            {appendVintage(title, wine)}
          </AppText>
          <AppText variant="small">{subtitle}</AppText>
          {!isNarrow && badges}
        </Column>
      </Row>
      {isNarrow && badges}
    </Column>
  );
  return onPress ? (
    <Touchable
      label={getWineAccessibleLabel(wine, matchScore, verdict, priceRange)}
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
  target: { paddingVertical: spacing.md },
});
