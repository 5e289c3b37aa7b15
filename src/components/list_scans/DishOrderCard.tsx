import { describeDishFit } from '@corklight/core/list_scans/describeEntry';
import { describeTotal } from '@corklight/core/list_scans/describeOrder';
import type { DishOrder, DishOrderItem } from '@corklight/core/list_scans/dishOrder';
import { formatListPrice } from '@corklight/core/list_scans/listPrice';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { ChoiceLabel } from './ChoiceLabel';
import { AdviceBadges, EntryPicture } from './EntryParts';
import { getEntryTitle } from './entryText';

interface DishOrderRowProps {
  item: DishOrderItem;
  currency: string | null;
  onPress(): void;
}

function DishOrderRow({ item, currency, onPress }: DishOrderRowProps) {
  const { candidate, dishFit, verdict } = item;
  const title = getEntryTitle(candidate.entry);
  const price = formatListPrice(item.price, currency, candidate.entry.prices);
  return (
    <Touchable
      label={joinDetails(describeDishFit(dishFit), title, price, verdict?.title)}
      onPress={onPress}
    >
      <Row gap="md">
        <EntryPicture {...candidate} width={54} />
        <Column isFlexible gap="xs">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="label">{price}</AppText>
          <Row isWrapping gap="xs">
            <AdviceBadges advice={{ ...candidate.advice, verdict, dishFits: [dishFit] }} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

interface DishOrderCardProps {
  dishOrder: DishOrder;
  currency: string | null;
  isRecommended: boolean;
  onOpenEntry(entryIndex: number): void;
}

export function DishOrderCard({
  dishOrder,
  currency,
  isRecommended,
  onOpenEntry,
}: DishOrderCardProps) {
  const prices = dishOrder.map(({ price }) => price);
  const offer = prices.every(({ serving }) => serving === 'glass') ? 'a glass each' : 'a wine each';
  return (
    <Card surface={isRecommended ? 'selected' : 'card'}>
      <ChoiceLabel
        label={isRecommended ? `Order this: ${offer}` : `Or ${offer}`}
        isRecommended={isRecommended}
      />
      {dishOrder.map(item => (
        <DishOrderRow
          key={item.dishFit.dishName}
          item={item}
          currency={currency}
          onPress={() => onOpenEntry(item.candidate.entryIndex)}
        />
      ))}
      <AppText variant="label">{describeTotal(prices, currency)}</AppText>
    </Card>
  );
}
