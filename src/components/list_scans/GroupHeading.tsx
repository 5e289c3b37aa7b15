import type { EntryGroup, EntryGroupKind } from '@corklight/core/list_scans/groupEntries';
import { StyleSheet, View } from 'react-native';
import { colors, fitColors, type ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

const UNMATCHED_SUBTITLE = 'Not in our catalog, so judged by style';

const GROUP_HEADINGS: Record<
  EntryGroupKind,
  { title: string; subtitle?: string; dotColor?: ColorRole }
> = {
  topScores: { title: 'In our catalog', subtitle: 'Scored for your palate' },
  lowerScores: { title: 'Also in our catalog' },
  unscored: { title: 'In our catalog' },
  high: { title: 'Good fits', subtitle: UNMATCHED_SUBTITLE, dotColor: fitColors.high.foreground },
  medium: {
    title: 'Could work',
    subtitle: UNMATCHED_SUBTITLE,
    dotColor: fitColors.medium.foreground,
  },
  someDishes: {
    title: 'For part of the meal',
    subtitle: UNMATCHED_SUBTITLE,
    dotColor: fitColors.medium.foreground,
  },
  low: { title: 'Less suited', subtitle: UNMATCHED_SUBTITLE, dotColor: fitColors.low.foreground },
  ungraded: { title: 'Not in our catalog' },
  unknown: { title: 'Style unknown' },
};

export function GroupHeading({ group, hasMeal }: { group: EntryGroup; hasMeal: boolean }) {
  const { title, subtitle, dotColor } = GROUP_HEADINGS[group.kind];
  const mealSuffix = group.kind === 'topScores' && hasMeal ? ' and meal' : '';
  return (
    <Column style={styles.heading}>
      <Row>
        {dotColor && <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />}
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="label" color="secondary">
          {group.entries.length}
        </AppText>
      </Row>
      {subtitle ? <AppText variant="small">{subtitle + mealSuffix}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xl },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
