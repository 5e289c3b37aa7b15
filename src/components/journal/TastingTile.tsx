import type { JournalEntry } from '@corklight/core/cellar/journalEntries';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatCalendarDate } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { RecordTile } from '../cellar/RecordTile';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { ItemLayout } from '../common/ViewSwitch';

export const TASTING_TILE_HEIGHT = 144;

interface TastingTileProps extends Pick<JournalEntry, 'tasting' | 'wine'> {
  layout?: ItemLayout;
}

export const TastingTile = memo(({ layout = 'grid', tasting, wine }: TastingTileProps) => {
  const navigation = useNavigation();
  const date = formatCalendarDate(tasting.tastedOn, 'd MMM yyyy');
  return (
    <RecordTile
      layout={layout}
      tileHeight={TASTING_TILE_HEIGHT}
      record={tasting}
      wine={wine}
      badge={
        <>
          <Icon name="star" size={12} color="star" />
          <AppText variant="caption" color="heading">
            {tasting.rating}
          </AppText>
        </>
      }
      description={joinDetails(date, formatCount(tasting.rating, 'star'))}
      onPress={() => navigation.navigate('Tasting', { tastingId: tasting.id })}
    >
      <AppText variant="caption">{date}</AppText>
      {layout === 'list' && tasting.notes !== '' && (
        <AppText variant="small" color="body" numberOfLines={2}>
          {tasting.notes}
        </AppText>
      )}
    </RecordTile>
  );
});
