import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { describeDrinkWindow } from '@corklight/core/cellar/drinkWindow';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Stars } from '../common/Stars';
import type { ItemLayout } from '../common/ViewSwitch';
import { formatSize } from './bottleText';
import { DrinkWindowLine } from './DrinkStatus';
import { RecordTile } from './RecordTile';

export const BOTTLE_TILE_HEIGHT = 184;

interface BottleTileProps {
  layout: ItemLayout;
  item: CellarItem;
  /** The member's stars for the wine. */
  rating: number | undefined;
}

/** Memoized by value, so that an edit renders only the tile that it changes. */
export const BottleTile = memo(({ layout, item, rating }: BottleTileProps) => {
  const navigation = useNavigation();
  const { bottle, wine, window } = item;
  const facts = joinDetails(bottle.sizeMl !== null && formatSize(bottle.sizeMl), bottle.location);
  return (
    <RecordTile
      layout={layout}
      tileHeight={BOTTLE_TILE_HEIGHT}
      record={bottle}
      wine={wine}
      badge={
        <AppText variant="caption" color="heading">
          ×{bottle.quantity}
        </AppText>
      }
      description={joinDetails(
        facts,
        describeDrinkWindow(window),
        rating !== undefined && formatCount(rating, 'star'),
        formatCount(bottle.quantity, 'bottle'),
      )}
      onPress={() => navigation.navigate('Bottle', { bottleId: bottle.id })}
    >
      {facts !== '' && <AppText variant="caption">{facts}</AppText>}
      <DrinkWindowLine window={window} />
      {rating !== undefined && <Stars value={rating} size={13} />}
    </RecordTile>
  );
}, isEqual);
