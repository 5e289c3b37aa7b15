import type { Tasting } from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/scales';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Stars } from '../common/Stars';
import { Touchable } from '../common/Touchable';

/** A tasting on a screen that already names its wine. */
export function TastingSummary({ tasting }: { tasting: Tasting }) {
  const navigation = useNavigation();
  const caption = joinDetails(
    formatCalendarDate(tasting.tastedOn, 'd MMM yyyy'),
    tasting.vintage !== null && `the ${tasting.vintage}`,
  );
  const text = tasting.notes || tasting.flavors.join(', ');
  return (
    <Touchable
      label={joinDetails(formatCount(tasting.rating, 'star'), caption, text)}
      onPress={() => navigation.navigate('Tasting', { tastingId: tasting.id })}
      style={styles.target}
    >
      <Row isSpread isWrapping>
        <Stars value={tasting.rating} />
        <AppText variant="small">{caption}</AppText>
      </Row>
      {text !== '' && <AppText numberOfLines={3}>{text}</AppText>}
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center', gap: spacing.xs } });
