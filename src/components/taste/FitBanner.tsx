import type { Grade } from '@corklight/core/advice/evidence';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { MatchRing } from './MatchRing';

interface FitBannerProps {
  grade: Grade;
  title: string;
  reason: string;
  /** The match percentage. Without it, there is no ring. */
  score?: number | null;
  /** Details that a tap on the banner expands, such as TasteTracks. */
  children?: ReactNode;
}

/** A verdict on a wine, tinted by its grade. */
export function FitBanner({ grade, title, reason, score = null, children }: FitBannerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { foreground, tint, border } = fitColors[grade];
  const summary = (
    <Row gap="md" style={styles.summary}>
      {score !== null && <MatchRing score={score} size="small" grade={grade} />}
      <Column isFlexible>
        <AppText variant="strong" color={foreground}>
          {title}
        </AppText>
        <AppText variant="small" color="body">
          {reason}
        </AppText>
      </Column>
      {children ? (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      ) : null}
    </Row>
  );
  return (
    <View style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      {children ? (
        <Touchable
          label={joinDetails(title, score !== null && `${score}% match`, reason)}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          {children}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: radii.card },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
