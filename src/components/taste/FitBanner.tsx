import type { Verdict } from '@corklight/core/advice/judgeWine';
import type { Taste } from '@corklight/core/taste';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { usePalate } from '../../hooks/usePalate';
import { colors, fitColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchRing } from './MatchRing';
import { TasteTracks } from './TasteTracks';

const GRADE_ICONS = { high: 'thumbs-up', medium: 'compass', low: 'thumbs-down' } as const;

interface TasteComparisonProps {
  wine: Taste;
  /** The match percentage. Without it, there is no ring. */
  score: number | null;
}

/** A row that expands to the wine's four tastes beside the palate. */
function TasteComparison({ wine, score, palate }: TasteComparisonProps & { palate: Taste }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const title = score === null ? 'Compare with your palate' : 'Match with your palate';
  return (
    <View style={styles.comparison}>
      <Touchable
        label={score === null ? title : `${score}% match with your palate`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        {score !== null && <MatchRing score={score} size="small" />}
        <Column isFlexible>
          <AppText variant="label">{title}</AppText>
          {!isNarrow && <AppText variant="caption">Only sweetness, acidity, tannin, body</AppText>}
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <TasteTracks wine={wine} reference={palate} />
          <AppText variant="caption">
            Go by the advice above. It also weighs the wine’s style and what you’ve rated.
          </AppText>
        </Column>
      )}
    </View>
  );
}

/** A verdict on a wine. Only the verdict is colored, because the percentage does not set its grade. */
export function FitBanner({ verdict, ...comparison }: TasteComparisonProps & { verdict: Verdict }) {
  const palate = usePalate();
  const { foreground, tint, border } = fitColors[verdict.grade];
  return (
    <View style={[styles.banner, { borderColor: border }]}>
      <Column gap="xs" style={[styles.verdict, { backgroundColor: tint }]}>
        <Row>
          <Icon name={GRADE_ICONS[verdict.grade]} color={foreground} />
          <AppText role="heading" variant="heading" color={foreground}>
            {verdict.title}
          </AppText>
        </Row>
        <AppText variant="small" color="body">
          {verdict.reason}
        </AppText>
      </Column>
      {palate && <TasteComparison {...comparison} palate={palate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  verdict: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  comparison: { paddingHorizontal: spacing.lg },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { paddingBottom: spacing.md },
});
