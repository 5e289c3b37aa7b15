import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { formatCount } from '@corklight/core/text';
import { formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { AppText } from '../common/AppText';
import { RecordTile } from './RecordTile';

/** Memoized, so that an edit renders only the tile that it changes. */
export const BottleTile = memo(({ bottle, wine }: Pick<CellarItem, 'bottle' | 'wine'>) => {
  const navigation = useNavigation();
  return (
    <RecordTile
      recordId={bottle.id}
      wine={wine}
      caption={formatVintage(bottle)}
      badge={
        <AppText variant="caption" color="heading">
          ×{bottle.quantity}
        </AppText>
      }
      badgeLabel={formatCount(bottle.quantity, 'bottle')}
      onPress={() => navigation.navigate('Bottle', { bottleId: bottle.id })}
    />
  );
});
