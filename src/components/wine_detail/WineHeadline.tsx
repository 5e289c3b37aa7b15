import { formatWinePrice } from '@corklight/core/advice/price';
import { appendVintage } from '@corklight/core/vintage';
import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { RatingSummary } from '../wine/RatingSummary';
import { WineTypeBadge } from '../wine/WineBadges';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';

const PICTURE_SIZE = { width: 120, height: 160 };
const NARROW_PICTURE_SIZE = { width: 68, height: 92 };

function WineryLink({ wine }: { wine: Wine }) {
  const navigation = useNavigation();
  const link = isPrivateWineId(wine.id)
    ? {
        text: 'Edit this wine',
        label: 'Edit this wine',
        onPress: () => navigation.navigate('PrivateWineForm', { wineId: wine.id }),
      }
    : {
        text: wine.wineryName,
        label: `Winery: ${wine.wineryName}`,
        onPress: () => navigation.navigate('Winery', { wineryId: wine.wineryId }),
      };
  return (
    <Touchable label={link.label} onPress={link.onPress} style={styles.link}>
      <AppText variant="label" color="accentText">
        {link.text}
      </AppText>
      <Icon name="chevron-forward" size={16} color="accentText" />
    </Touchable>
  );
}

export function WineHeadline({ wine }: { wine: Wine }) {
  const isNarrow = useIsNarrowWindow();
  const origin = joinDetails(wine.region, wine.country);
  const details = (
    <>
      <WineryLink wine={wine} />
      <Row isWrapping>
        <WineTypeBadge type={wine.type} />
        <Badge label={formatWinePrice(wine)} />
        {isPrivateWineId(wine.id) ? (
          <Badge label="Only you see this wine" />
        ) : (
          <RatingSummary average={wine.ratingAvg} count={wine.ratingCount} />
        )}
      </Row>
    </>
  );
  return (
    <Column>
      <Row gap="lg">
        <WinePicture wine={wine} {...(isNarrow ? NARROW_PICTURE_SIZE : PICTURE_SIZE)} />
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {appendVintage(getWineHeading(wine).title, wine)}
          </AppText>
          {origin !== '' && <AppText variant="small">{origin}</AppText>}
          {!isNarrow && details}
        </Column>
      </Row>
      {isNarrow && details}
    </Column>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', maxWidth: '100%' },
});
