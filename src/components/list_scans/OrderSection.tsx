import { describeSharedTotal } from '@corklight/core/list_scans/describeOrder';
import type { Order } from '@corklight/core/list_scans/recommendOrder';
import { IconNote } from '../common/IconNote';
import { Column } from '../common/Layout';
import { ChoiceCard } from './ChoiceCard';
import { DishOrderCard } from './DishOrderCard';

interface OrderSectionProps {
  order: Order;
  currency: string | null;
  onOpenEntry(entryIndex: number): void;
}

/** The winner and its runners-up. If no one wine suits, a wine for each dish can lead instead. */
export function OrderSection({ order, currency, onOpenEntry }: OrderSectionProps) {
  const { winner, runnersUp, caveat, dishOrder, isDishOrderRecommended } = order;
  const dishOrderCard = dishOrder && (
    <DishOrderCard
      dishOrder={dishOrder}
      currency={currency}
      isRecommended={isDishOrderRecommended}
      onOpenEntry={onOpenEntry}
    />
  );
  return (
    <Column gap="md" role="group" aria-label="What to order">
      {caveat !== null && <IconNote icon="information-circle-outline" text={caveat} />}
      {isDishOrderRecommended && dishOrderCard}
      <ChoiceCard
        choice={winner}
        currency={currency}
        isRecommended={caveat === null}
        totalText={describeSharedTotal(winner, currency)}
        onPress={() => onOpenEntry(winner.entryIndex)}
      />
      {!isDishOrderRecommended && dishOrderCard}
      {runnersUp.map(runnerUp => (
        <ChoiceCard
          key={runnerUp.entryIndex}
          choice={runnerUp}
          currency={currency}
          onPress={() => onOpenEntry(runnerUp.entryIndex)}
        />
      ))}
    </Column>
  );
}
