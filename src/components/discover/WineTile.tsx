import { writePickReason } from '@corklight/core/verdict';
import type { WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useMatchScore, usePalate } from '../../hooks/usePalate';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { RatingSummary } from '../wine/RatingSummary';
import { MatchBadge, WineTypeBadge } from '../wine/WineBadges';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { getWineAccessibleLabel } from '../wine/WineRow';

export const WINE_TILE_WIDTH = 156;

/** A card in a Discover carousel. A pick also states why it suits the palate. */
export function WineTile({ wine, isPick }: { wine: WineSummary; isPick?: boolean }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const palate = usePalate();
  const matchScore = useMatchScore(wine);
  const reason = isPick && palate ? writePickReason(palate, wine) : null;
  const { title, subtitle } = getWineHeading(wine);
  return (
    <Touchable
      label={joinDetails(getWineAccessibleLabel(wine, matchScore), reason)}
      onPress={() => navigation.navigate('Wine', { wineId: wine.id })}
      style={[styles.tile, { width: WINE_TILE_WIDTH * Math.max(1, fontScale) }]}
    >
      <WinePicture wine={wine} height={136}>
        <Row style={styles.typeBadge}>
          <WineTypeBadge type={wine.type} />
        </Row>
      </WinePicture>
      <Column gap="xs" style={styles.text}>
        <AppText variant="label" numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {subtitle}
        </AppText>
        {reason !== null && (
          <AppText variant="caption" color="accentText">
            {reason}
          </AppText>
        )}
        <Row isWrapping gap="xs" style={styles.scores}>
          {matchScore !== null && <MatchBadge score={matchScore} />}
          <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 6, borderRadius: radii.card, backgroundColor: colors.card },
  typeBadge: { position: 'absolute', top: 6, left: 6 },
  text: { flexGrow: 1, padding: 6, paddingTop: spacing.sm },
  scores: { marginTop: 'auto', paddingTop: spacing.xs },
});
