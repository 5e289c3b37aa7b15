import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { TASTE_AXES, type Taste, type TasteAxis } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { StyleSheet } from 'react-native';
import { showMessage } from '../../stores/dialog';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { SegmentedBar } from './SegmentedBar';

export function showTasteExplanation(axis: TasteAxis): void {
  const [entry] = findGlossaryEntries(TASTE_VOCABULARY[axis].label);
  if (entry) {
    showMessage(entry.term, entry.explanation);
  }
}

export function TasteLabel({ axis }: { axis: TasteAxis }) {
  return (
    <Row gap="xs">
      <AppText variant="label">{TASTE_VOCABULARY[axis].label}</AppText>
      <Icon name="help-circle-outline" size={16} color="hint" />
    </Row>
  );
}

/** The four tastes as bars. Tapping one explains it. */
export function TasteBars({ taste }: { taste: Taste }) {
  return (
    <Column gap="xs">
      {TASTE_AXES.map(axis => {
        const { label } = TASTE_VOCABULARY[axis];
        const level = describeTasteLevel(axis, taste[axis]);
        const value = taste[axis].toFixed(1);
        return (
          <Touchable
            key={axis}
            label={`${label}: ${level}, ${value} of 5`}
            accessibilityHint="Explains this taste"
            onPress={() => showTasteExplanation(axis)}
            style={styles.row}
          >
            <Row isSpread isWrapping style={styles.labels}>
              <TasteLabel axis={axis} />
              <AppText variant="small">
                {level} · <AppText variant="label">{value}</AppText>
              </AppText>
            </Row>
            <SegmentedBar value={taste[axis]} />
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { rowGap: 0 },
  row: { gap: 6, justifyContent: 'center', paddingVertical: spacing.xs },
});
