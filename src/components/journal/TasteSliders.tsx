import { pickTaste, TASTE_AXES, type Taste, type TasteAxis } from '@corklight/core/taste';
import { describeTasteLevel, TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { colors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { DividedList } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { showTasteExplanation } from '../taste/TasteBars';

/** Everyday comparisons for the two ends of each scale. */
const SCALE_ENDS: Record<TasteAxis, [string, string]> = {
  sweetness: ['No sugar', 'Like honey'],
  acidity: ['Like melon', 'Like lemon'],
  tannin: ['Silky', 'Like strong tea'],
  body: ['Like water', 'Like cream'],
};

interface TasteSliderProps {
  axis: TasteAxis;
  value: number;
  onChange(value: number): void;
}

function TasteSlider({ axis, value, onChange }: TasteSliderProps) {
  const isNarrow = useIsNarrowWindow();
  const { label } = TASTE_VOCABULARY[axis];
  const level = describeTasteLevel(axis, value);
  const valueText = `${level}, ${value.toFixed(1)} of 5`;
  return (
    <Column style={styles.axis}>
      <Row isSpread style={isNarrow && styles.stacked}>
        <Touchable
          label={`What is ${label.toLowerCase()}?`}
          onPress={() => showTasteExplanation(axis)}
          style={styles.help}
        >
          <Row gap="xs">
            <AppText variant="strong">{label}</AppText>
            <Icon name="help-circle-outline" size={18} color="hint" />
          </Row>
        </Touchable>
        <AppText variant="small">
          {level} · <AppText variant="label">{value.toFixed(1)}</AppText>
        </AppText>
      </Row>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumValue={1}
        maximumValue={5}
        step={0.1}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accentGraphic}
        maximumTrackTintColor={colors.fieldBorder}
        thumbTintColor={colors.heading}
        style={styles.slider}
      />
      <Row isSpread>
        {SCALE_ENDS[axis].map(comparison => (
          <AppText key={comparison} variant="caption">
            {comparison}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

export function TasteSliders({ taste, onChange }: { taste: Taste; onChange(taste: Taste): void }) {
  return (
    <Card style={styles.card}>
      <DividedList>
        {TASTE_AXES.map(axis => (
          <TasteSlider
            key={axis}
            axis={axis}
            value={taste[axis]}
            onChange={value => onChange(pickTaste({ ...taste, [axis]: value }))}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  axis: { paddingBottom: spacing.lg },
  // A row that wrapped only for long levels would move the slider during a drag.
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  help: { justifyContent: 'center' },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -spacing.sm },
});
