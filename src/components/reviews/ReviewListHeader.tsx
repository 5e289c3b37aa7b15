import type { Ratings } from '@corklight/core/ratings';
import { REVIEW_ORDERS, type ReviewOrder } from '@corklight/core/reviews';
import { formatCount } from '@corklight/core/text';
import { TIER_LABELS, TIERS } from '@corklight/core/tiers';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ReviewSelection } from '../../hooks/useReviews';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconNote } from '../common/IconNote';
import { Column, Row } from '../common/Layout';
import { OptionSheet } from '../common/OptionSheet';
import { Pill } from '../common/Pill';
import { PillGroup } from '../common/PillGroup';

const TIER_OPTIONS = [
  { value: null, label: 'All' },
  ...TIERS.map(value => ({ value, label: TIER_LABELS[value] })),
];

const ORDER_LABELS: Record<ReviewOrder, string> = {
  newest: 'Newest',
  highest: 'Most stars',
  lowest: 'Fewest stars',
};
const ORDER_OPTIONS = REVIEW_ORDERS.map(value => ({ value, label: ORDER_LABELS[value] }));

function OrderPicker({
  order,
  onSelect,
}: {
  order: ReviewOrder;
  onSelect(order: ReviewOrder): void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill label={ORDER_LABELS[order]} icon="swap-vertical" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Sort reviews"
          options={ORDER_OPTIONS}
          value={order}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface ReviewListHeaderProps {
  ratings: Ratings;
  blockedCount: number;
  selection: ReviewSelection;
  onChange(selection: ReviewSelection): void;
}

/** The tier pills, the average of the selected tier, and the sort order. */
export function ReviewListHeader({
  ratings,
  blockedCount,
  selection,
  onChange,
}: ReviewListHeaderProps) {
  const { tier, order } = selection;
  const { avg, count } = tier
    ? ratings.ratingByTier[tier]
    : { avg: ratings.ratingAvg, count: ratings.ratingCount };
  const title = `${tier ? TIER_LABELS[tier] : 'Community'} average`;
  const countText = formatCount(count, 'review');
  return (
    <Column gap="sm">
      {(ratings.ratingCount > 0 || tier !== null) && (
        <PillGroup
          label="Reviewer tier"
          options={TIER_OPTIONS}
          value={tier}
          onChange={value => onChange({ tier: value, order })}
        />
      )}
      {count > 0 && (
        <Row isSpread isWrapping>
          <Row
            accessible
            role="img"
            aria-label={`${title}: ${avg.toFixed(1)} of 5, ${countText}`}
            style={styles.shrinkable}
          >
            <Icon name="star" size={26} color="star" />
            <AppText variant="display" style={styles.average}>
              {avg.toFixed(1)}
            </AppText>
            <Column style={styles.shrinkable}>
              <AppText variant="label">{title}</AppText>
              <AppText variant="caption">{countText}</AppText>
            </Column>
          </Row>
          {count > 1 && (
            <OrderPicker order={order} onSelect={value => onChange({ tier, order: value })} />
          )}
        </Row>
      )}
      {blockedCount > 0 && (
        <IconNote
          icon="ban-outline"
          text={`The average includes ${formatCount(blockedCount, 'review by an author', 'reviews by authors')} you blocked.`}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 }, average: { flexShrink: 0 } });
