import { TASTE_AXES, type Taste } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { showTasteExplanation, TasteLabel } from './TasteBars';

const MIN_LEVEL = 1;
const LEVEL_RANGE = 4;
const REFERENCE_DOT_SIZE = 20;
const WINE_DOT_SIZE = 12;

function toTrackPercentage(levelDistance: number): `${number}%` {
  return `${(levelDistance / LEVEL_RANGE) * 100}%`;
}

function Track({ wineLevel, referenceLevel }: { wineLevel: number; referenceLevel: number }) {
  const gapBounds = {
    left: toTrackPercentage(Math.min(wineLevel, referenceLevel) - MIN_LEVEL),
    width: toTrackPercentage(Math.abs(wineLevel - referenceLevel)),
  };
  return (
    <View style={styles.track}>
      <View style={styles.line} />
      <View style={[styles.line, styles.gap, gapBounds]} />
      <View style={[styles.marker, { left: toTrackPercentage(referenceLevel - MIN_LEVEL) }]}>
        <View style={styles.referenceDot} />
      </View>
      <View style={[styles.marker, { left: toTrackPercentage(wineLevel - MIN_LEVEL) }]}>
        <View style={styles.wineDot} />
      </View>
    </View>
  );
}

interface TasteTracksProps {
  wine: Taste;
  /** The palate, or the wine that `wine` is compared with. */
  reference: Taste;
  wineLabel?: string;
  referenceLabel?: string;
}

/** A track for each taste, with a dot for the wine and a ring for the reference. */
export function TasteTracks({
  wine,
  reference,
  wineLabel = 'This wine',
  referenceLabel = 'Your taste',
}: TasteTracksProps) {
  return (
    <Column gap="xs">
      <Row gap="lg" isWrapping style={styles.legend}>
        <Row>
          <View style={styles.wineDot} />
          <AppText variant="caption">{wineLabel}</AppText>
        </Row>
        <Row>
          <View style={styles.referenceDot} />
          <AppText variant="caption">{referenceLabel}</AppText>
        </Row>
      </Row>
      {TASTE_AXES.map(axis => {
        const level = describeTasteLevel(axis, wine[axis]);
        const values = `${wineLabel} ${wine[axis].toFixed(1)}, ${referenceLabel} ${reference[axis].toFixed(1)}`;
        return (
          <Touchable
            key={axis}
            label={`${TASTE_VOCABULARY[axis].label}: ${level}. ${values}`}
            accessibilityHint="Explains this taste"
            onPress={() => showTasteExplanation(axis)}
            style={styles.row}
          >
            <Row isSpread isWrapping>
              <TasteLabel axis={axis} />
              <AppText variant="small">{level}</AppText>
            </Row>
            <Track wineLevel={wine[axis]} referenceLevel={reference[axis]} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  row: { gap: spacing.xs, justifyContent: 'center', paddingVertical: spacing.xs },
  track: {
    height: REFERENCE_DOT_SIZE,
    justifyContent: 'center',
    marginHorizontal: REFERENCE_DOT_SIZE / 2,
  },
  line: { height: 4, borderRadius: radii.round, backgroundColor: colors.borderStrong },
  gap: { position: 'absolute', backgroundColor: colors.fieldBorder },
  marker: {
    position: 'absolute',
    width: REFERENCE_DOT_SIZE,
    marginLeft: -REFERENCE_DOT_SIZE / 2,
    alignItems: 'center',
  },
  wineDot: {
    width: WINE_DOT_SIZE,
    height: WINE_DOT_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.accentText,
  },
  referenceDot: {
    width: REFERENCE_DOT_SIZE,
    height: REFERENCE_DOT_SIZE,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.heading,
    backgroundColor: colors.card,
  },
});
