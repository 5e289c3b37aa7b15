import { formatWinePrice } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useOpenWine } from '../../hooks/useOpenWine';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { fitColors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchCaption } from '../taste/MatchCaption';
import { RatingSummary } from '../wine/RatingSummary';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { getWineAccessibleLabel } from '../wine/WineRow';

/** A `pick` also gives the verdict's reason and the match. A `wide` tile has its picture at the side. */
export type TileVariant = 'plain' | 'pick' | 'wide';

export const TILE_WIDTHS = { plain: 132, pick: 164, wide: 264 };
const PICTURE_SIZES = {
  plain: { height: 140 },
  pick: { height: 148 },
  wide: { width: 76, height: 100 },
};
/** At large text sizes, the next tile still shows at the edge. */
const MAX_WINDOW_SHARE = 0.8;

export function WineTile({
  wine,
  variant = 'plain',
}: {
  wine: WineSummary;
  variant?: TileVariant;
}) {
  const openWine = useOpenWine();
  const window = useWindowDimensions();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine);
  const isPick = variant === 'pick';
  const width = Math.min(
    TILE_WIDTHS[variant] * Math.max(1, window.fontScale),
    MAX_WINDOW_SHARE * window.width,
  );
  return (
    <Touchable
      label={joinDetails(
        getWineAccessibleLabel(wine, matchScore, verdict),
        isPick && verdict?.reason,
      )}
      onPress={() => openWine(wine.id)}
      style={[tileStyles[variant], { width }]}
    >
      <WinePicture wine={wine} {...PICTURE_SIZES[variant]} />
      <Column gap="xs" style={textStyles[variant]}>
        <AppText variant="label" numberOfLines={3}>
          {getWineHeading(wine).title}
        </AppText>
        <AppText variant="caption">{formatWinePrice(wine)}</AppText>
        {verdict && (
          <AppText
            variant="caption"
            color={fitColors[verdict.grade].foreground}
            style={styles.verdict}
          >
            {verdict.title}
          </AppText>
        )}
        {isPick && verdict && (
          <AppText variant="caption" color="body" style={styles.reason}>
            {verdict.reason}
          </AppText>
        )}
        <Row isWrapping gap="xs">
          {isPick && matchScore !== null && <MatchCaption score={matchScore} />}
          {wine.ratingCount > 0 && (
            <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const CARD_PADDING = 6;

const tileStyles = StyleSheet.create({
  plain: { justifyContent: 'flex-start' },
  pick: { ...surfaceStyles.card, padding: CARD_PADDING },
  wide: {
    ...surfaceStyles.card,
    padding: CARD_PADDING,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

const textStyles = StyleSheet.create({
  plain: { paddingTop: spacing.sm },
  pick: { flexGrow: 1, padding: CARD_PADDING, paddingTop: spacing.sm },
  wide: { flex: 1, paddingHorizontal: spacing.md },
});

const styles = StyleSheet.create({ verdict: { fontWeight: '700' }, reason: { flexGrow: 1 } });
