import type { WinerySummary } from '@corklight/core/catalog';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { spacing } from '../../theme/scales';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { WineryMonogram } from './WineryMonogram';

export function WineryRow({ winery }: { winery: WinerySummary }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { id, name, region, country, wineCount } = winery;
  const origin = joinDetails(region, country);
  const countText = formatCount(wineCount, 'wine');
  const countCaption = <AppText variant="caption">{countText}</AppText>;
  return (
    <Touchable
      label={`${name}, ${joinDetails(origin, countText)}`}
      onPress={() => navigation.navigate('Winery', { wineryId: id })}
      style={styles.target}
    >
      <Row gap="md">
        <WineryMonogram name={name} size="small" />
        <Column isFlexible>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="small">{origin}</AppText>
          {isNarrow && countCaption}
        </Column>
        {!isNarrow && countCaption}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: spacing.md },
});
