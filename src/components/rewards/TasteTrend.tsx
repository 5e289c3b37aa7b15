import { toTenths, type TasteAxis } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import upperFirst from 'lodash/upperFirst';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';

const CHART_HEIGHT = 56;
const INSET = 5;
/** The smallest range of taste values that fills the height, so that a small change looks small. */
const MIN_VALUE_RANGE = 1;
const NOTABLE_CHANGE_TENTHS = 2;

function describeChange(axis: TasteAxis, firstValue: number, lastValue: number): string {
  const change = toTenths(lastValue) - toTenths(firstValue);
  return Math.abs(change) < NOTABLE_CHANGE_TENTHS
    ? 'Steady'
    : upperFirst(TASTE_VOCABULARY[axis][change > 0 ? 'higher' : 'lower']);
}

/** A line chart of one taste. `values` has at least two entries; the dashed line marks the first. */
export function TasteTrend({ axis, values }: { axis: TasteAxis; values: number[] }) {
  const [width, setWidth] = useState(0);
  const firstValue = values[0] ?? 0;
  const lastValue = values.at(-1) ?? 0;
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const scale = (CHART_HEIGHT - 2 * INSET) / Math.max(MIN_VALUE_RANGE, maxValue - minValue);
  const endX = width - INSET;
  const getX = (index: number) => (index / (values.length - 1)) * endX;
  const getY = (value: number) => CHART_HEIGHT / 2 - (value - (minValue + maxValue) / 2) * scale;
  const points = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const baselineY = getY(firstValue);

  const { label } = TASTE_VOCABULARY[axis];
  const change = describeChange(axis, firstValue, lastValue);
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: from ${firstValue.toFixed(1)} to ${lastValue.toFixed(1)}. ${change}.`}
      gap="xs"
    >
      <Row isSpread isWrapping>
        <AppText variant="small">
          <AppText variant="label">{label}</AppText> · {change}
        </AppText>
        <AppText variant="small">
          {firstValue.toFixed(1)} → <AppText variant="label">{lastValue.toFixed(1)}</AppText>
        </AppText>
      </Row>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
        <Svg width={width} height={CHART_HEIGHT}>
          <Polygon points={`${points} ${endX},${baselineY}`} fill={colors.accentGlow} />
          <Line
            x2={endX}
            y1={baselineY}
            y2={baselineY}
            stroke={colors.fieldBorder}
            strokeDasharray="3 4"
          />
          <Polyline
            points={points}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={endX} cy={getY(lastValue)} r={4} fill={colors.heading} />
        </Svg>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
