import type { SearchFilters } from '@corklight/core/catalog';
import { TIER_LABELS, TIERS } from '@corklight/core/tiers';
import { useState } from 'react';
import { useMember } from '../../stores/account';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { Sheet } from '../common/Sheet';

const TIER_OPTIONS = TIERS.map(tier => ({ value: tier, label: `${TIER_LABELS[tier]}s` }));
const AVERAGE_OPTIONS = [3, 3.5, 4, 4.5].map(average => ({ value: average, label: `${average}+` }));

interface TierRatingSheetProps {
  value: SearchFilters['tierRating'];
  onSelect(tierRating: SearchFilters['tierRating']): void;
  onClose(): void;
}

export function TierRatingSheet({ value, onSelect, onClose }: TierRatingSheetProps) {
  const member = useMember();
  const [tier, setTier] = useState(value?.tier ?? member?.tier ?? 'beginner');
  const [minAverage, setMinAverage] = useState(value?.minAverage ?? 4);

  function applyFilter(tierRating: SearchFilters['tierRating']): void {
    onClose();
    onSelect(tierRating);
  }

  return (
    <Sheet title="Tier rating" onClose={onClose}>
      <PillGroup label="Rated by" options={TIER_OPTIONS} value={tier} onChange={setTier} />
      <PillGroup
        label="Average stars"
        options={AVERAGE_OPTIONS}
        value={minAverage}
        onChange={setMinAverage}
      />
      <Row isWrapping>
        <Button
          label="Any rating"
          variant="secondary"
          isFlexible
          onPress={() => applyFilter(undefined)}
        />
        <Button label="Show wines" isFlexible onPress={() => applyFilter({ tier, minAverage })} />
      </Row>
    </Sheet>
  );
}
