import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { formatMoney } from '@corklight/core/cellar/currency';
import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import { useCollections } from '../../hooks/useCellar';
import { formatCalendarDate } from '../../utils/calendarDates';
import { AppText } from '../common/AppText';
import { Card, Row } from '../common/Layout';
import { formatSize } from './bottleText';

export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <Row gap="lg" accessible>
      <AppText variant="small">{label}</AppText>
      <AppText variant="label" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

/** The quantity of a bottle, and each of its details that is known. */
export function BottleFacts({ item: { bottle, collectionId } }: { item: CellarItem }) {
  const collection = useCollections(bottle.userId).find(({ id }) => id === collectionId);
  const { sizeMl, price, valuation, currency, purchaseDate } = bottle;
  const facts = [
    { label: 'Collection', value: collection?.name },
    { label: 'Location', value: bottle.location },
    { label: 'Drink from', value: bottle.drinkFrom?.toString() },
    { label: 'Drink by', value: bottle.drinkBy?.toString() },
    { label: 'Size', value: sizeMl !== null && formatSize(sizeMl) },
    { label: 'Price of one', value: price !== null && formatMoney(price, currency) },
    { label: 'Value of one', value: valuation !== null && formatMoney(valuation, currency) },
    { label: 'Bought on', value: purchaseDate && formatCalendarDate(purchaseDate) },
  ];
  return (
    <Card>
      <AppText role="heading" variant="title">
        {formatCount(bottle.quantity, 'bottle')}
      </AppText>
      {facts.map(({ label, value }) =>
        value ? <FactRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, minWidth: '45%', textAlign: 'right' } });
