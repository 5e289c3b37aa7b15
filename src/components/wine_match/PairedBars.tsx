import { TASTE_AXES, type Taste } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { SegmentedBar } from '../taste/SegmentedBar';
import { showTasteExplanation, TasteLabel } from '../taste/TasteBars';

interface PairedBarsProps {
  referenceName: string;
  reference: Taste;
  wine: Taste;
}

/** Each taste of `reference` on the left, beside that of `wine` on the right. */
export function PairedBars({ referenceName, reference, wine }: PairedBarsProps) {
  return (
    <Column gap="xs">
      {TASTE_AXES.map(axis => {
        const referenceValue = reference[axis].toFixed(1);
        const wineValue = wine[axis].toFixed(1);
        return (
          <Touchable
            key={axis}
            label={`${TASTE_VOCABULARY[axis].label}: ${referenceName} ${referenceValue}, this bottle ${wineValue}`}
            accessibilityHint="Explains this taste"
            onPress={() => showTasteExplanation(axis)}
            style={styles.pair}
          >
            <Row isSpread>
              <AppText variant="small">{referenceValue}</AppText>
              <TasteLabel axis={axis} />
              <AppText variant="label" color="accentText">
                {wineValue}
              </AppText>
            </Row>
            <Row gap="xl">
              <Column isFlexible>
                <SegmentedBar value={reference[axis]} color={colors.body} />
              </Column>
              <Column isFlexible>
                <SegmentedBar value={wine[axis]} />
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { gap: 6, justifyContent: 'center' },
});
