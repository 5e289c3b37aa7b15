import { formatCount } from '@corklight/core/text';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Card, Row } from '../common/Layout';
import { Section } from '../common/Section';
import { Touchable } from '../common/Touchable';

export interface Bar {
  label: string;
  bottleCount: number;
  color: string;
  /** Opens the bottles that the bar counts. */
  onPress?: () => void;
}

function BarRow({ bar, maxCount }: { bar: Bar; maxCount: number }) {
  const { label, bottleCount, color, onPress } = bar;
  const description = `${label}, ${formatCount(bottleCount, 'bottle')}`;
  const content = (
    <>
      <Row isSpread>
        <AppText variant="small" color="body">
          {label}
        </AppText>
        <AppText variant="label">{bottleCount.toLocaleString('en-US')}</AppText>
      </Row>
      <View style={[styles.bar, styles.track]}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * bottleCount) / maxCount}%`, backgroundColor: color },
          ]}
        />
      </View>
    </>
  );
  return onPress && bottleCount > 0 ? (
    <Touchable label={description} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.row}>
      {content}
    </View>
  );
}

export function BarChart({ title, bars }: { title: string; bars: Bar[] }) {
  const maxCount = Math.max(1, ...bars.map(bar => bar.bottleCount));
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {bars.map(bar => (
          <BarRow key={bar.label} bar={bar} maxCount={maxCount} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.sm },
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  bar: { height: 8, borderRadius: radii.round },
  track: { backgroundColor: colors.track },
});
