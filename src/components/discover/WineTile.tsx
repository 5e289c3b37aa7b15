import { formatWinePrice } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { fitColors } from '../../theme/colors';
import { spacing } from '../../theme/scales';
import { surfaceStyles } from '../../theme/surfaceStyles';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { RatingSummary } from '../wine/RatingSummary';
import { MatchBadge } from '../wine/WineBadges';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { getWineAccessibleLabel } from '../wine/WineRow';

export const TILE_SIZES = {
  pick: { width: 164, pictureHeight: 152 },
  plain: { width: 116, pictureHeight: 136 },
};

interface WineTileProps {
  wine: WineSummary;
  /** A pick is a card that also gives the verdict's reason and the match. */
  variant?: keyof typeof TILE_SIZES;
}

/** A wine in a rail. */
export function WineTile({ wine, variant = 'plain' }: WineTileProps) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine);
  const { width, pictureHeight } = TILE_SIZES[variant];
  const isPick = variant === 'pick';
  return (
    <Touchable
      label={joinDetails(
        getWineAccessibleLabel(wine, matchScore, verdict),
        isPick && verdict?.reason,
      )}
      onPress={() => navigation.navigate('Wine', { wineId: wine.id })}
      style={[
        isPick && [surfaceStyles.card, styles.inset],
        { width: width * Math.max(1, fontScale) },
      ]}
    >
      <WinePicture wine={wine} height={pictureHeight} />
      <Column gap="xs" style={[isPick && styles.inset, styles.text]}>
        <AppText variant="label" numberOfLines={3}>
          {getWineHeading(wine).title}
        </AppText>
        <AppText variant="caption">{formatWinePrice(wine)}</AppText>
        {verdict && (
          <AppText variant="caption" color={fitColors[verdict.grade].foreground}>
            {verdict.title}
          </AppText>
        )}
        {isPick && verdict && (
          <AppText variant="caption" color="body">
            {verdict.reason}
          </AppText>
        )}
        <Row isWrapping gap="xs" style={isPick && styles.scores}>
          {isPick && matchScore !== null && <MatchBadge score={matchScore} />}
          {wine.ratingCount > 0 && (
            <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  inset: { padding: 6 },
  text: { flexGrow: 1, paddingTop: spacing.sm },
  scores: { marginTop: 'auto', paddingTop: spacing.xs },
});
