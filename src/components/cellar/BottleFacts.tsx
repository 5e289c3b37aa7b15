import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { describeDrinkWindow, DRINK_STATUS_LABELS } from '@corklight/core/cellar/drinkWindow';
import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import { useCollections } from '../../hooks/useCellar';
import { formatCalendarDate } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Row } from '../common/Layout';
import { formatPrice, formatSize } from './bottleText';

/** The quantity of a bottle, and each of its details that is known. */
export function BottleFacts({ item: { bottle, collectionId, window } }: { item: CellarItem }) {
  const collection = useCollections(bottle.userId).find(({ id }) => id === collectionId);
  const facts = [
    { label: 'Collection', value: collection?.name },
    { label: 'Location', value: bottle.location },
    { label: 'When to drink', value: describeDrinkWindow(window) },
    { label: 'Size', value: bottle.sizeMl !== null && formatSize(bottle.sizeMl) },
    { label: 'Price of one', value: bottle.price !== null && formatPrice(bottle.price) },
    { label: 'Bought on', value: bottle.purchaseDate && formatCalendarDate(bottle.purchaseDate) },
  ];
  return (
    <Card>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="title">
          {formatCount(bottle.quantity, 'bottle')}
        </AppText>
        <Badge label={DRINK_STATUS_LABELS[window.status]} />
      </Row>
      {facts
        .filter(fact => fact.value)
        .map(({ label, value }) => (
          <Row key={label} gap="lg" accessible>
            <AppText variant="small">{label}</AppText>
            <AppText variant="label" style={styles.value}>
              {value}
            </AppText>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: 'right' } });
