import { TASTE_AXES, type Taste, type TasteAxis } from '@corklight/core/taste';
import { TASTE_VOCABULARY } from '@corklight/core/tasteVocabulary';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { showTasteExplanation } from './TasteBars';

const LEVELS = [1, 2, 3, 4, 5];
const UNITS_PER_LEVEL = 19;
const DIRECTIONS: Record<TasteAxis, { x: number; y: number }> = {
  sweetness: { x: 0, y: -1 },
  acidity: { x: 1, y: 0 },
  tannin: { x: 0, y: 1 },
  body: { x: -1, y: 0 },
};

function getVertex(axis: TasteAxis, level: number) {
  const radius = level * UNITS_PER_LEVEL;
  return { x: DIRECTIONS[axis].x * radius, y: DIRECTIONS[axis].y * radius };
}

function AxisLabel({ axis, taste }: { axis: TasteAxis; taste: Taste }) {
  const { label } = TASTE_VOCABULARY[axis];
  const value = taste[axis].toFixed(1);
  return (
    <Touchable
      label={`${label} ${value} of 5`}
      accessibilityHint="Explains this taste"
      onPress={() => showTasteExplanation(axis)}
      style={styles.label}
    >
      <AppText variant="caption">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Touchable>
  );
}

/** A four-axis radar chart. Each axis prints its value and explains itself when tapped. */
export function TasteRadar({ taste }: { taste: Taste }) {
  const vertices = TASTE_AXES.map(axis => getVertex(axis, taste[axis]));
  return (
    <Column style={styles.container}>
      <AxisLabel axis="sweetness" taste={taste} />
      <Row style={styles.middleRow}>
        <AxisLabel axis="body" taste={taste} />
        <Column aria-hidden isFlexible style={styles.chart}>
          <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
            {LEVELS.map(level => (
              <Circle
                key={level}
                r={level * UNITS_PER_LEVEL}
                fill="none"
                stroke={colors.chartGrid}
              />
            ))}
            {TASTE_AXES.map(axis => (
              <Line
                key={axis}
                x2={getVertex(axis, 5).x}
                y2={getVertex(axis, 5).y}
                stroke={colors.chartGrid}
              />
            ))}
            <Polygon
              points={vertices.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={colors.accentGraphic}
              fillOpacity={0.4}
              stroke={colors.accentText}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {vertices.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={4} fill={colors.heading} />
            ))}
          </Svg>
        </Column>
        <AxisLabel axis="acidity" taste={taste} />
      </Row>
      <AxisLabel axis="tannin" taste={taste} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  middleRow: { alignSelf: 'stretch', justifyContent: 'center' },
  chart: { maxWidth: 170, height: 170 },
  label: { alignItems: 'center', justifyContent: 'center' },
});
