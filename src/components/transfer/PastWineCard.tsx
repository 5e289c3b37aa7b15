import type { PastWine } from '@corklight/core/transfer/pastWines';
import { appendVintage, formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOpenWine } from '../../hooks/useOpenWine';
import { spacing } from '../../theme/scales';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';

export function PastWineCard({ bottle, wine }: PastWine) {
  const navigation = useNavigation();
  const openWine = useOpenWine();
  const { title, subtitle } = getWineHeading(wine);
  const lastDate = bottle.drunkOn.at(-1);
  const detail = lastDate ? `Drunk on ${formatCalendarDate(lastDate)}` : subtitle;
  return (
    <Card style={styles.card}>
      <Touchable label={joinDetails(title, detail)} onPress={() => openWine(wine.id)}>
        <Row gap="md">
          <WinePicture wine={wine} width={48} height={64} />
          <Column isFlexible>
            <AppText variant="strong">{appendVintage(title, bottle)}</AppText>
            <AppText variant="small">{detail}</AppText>
          </Column>
        </Row>
      </Touchable>
      {bottle.note !== '' && <AppText>{bottle.note}</AppText>}
      <Button
        label="Log a tasting"
        accessibleLabel={`Log a tasting of ${title}`}
        variant="secondary"
        icon="star-outline"
        onPress={() =>
          navigation.navigate('TastingForm', { wineId: wine.id, vintage: formatVintage(bottle) })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
