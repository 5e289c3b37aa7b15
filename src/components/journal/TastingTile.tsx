import type { JournalEntry } from '@corklight/core/cellar/journalEntries';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatCalendarDate } from '../../utils/calendarDates';
import { RecordTile } from '../cellar/RecordTile';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export const TastingTile = memo(({ tasting, wine }: Pick<JournalEntry, 'tasting' | 'wine'>) => {
  const navigation = useNavigation();
  return (
    <RecordTile
      recordId={tasting.id}
      wine={wine}
      caption={formatCalendarDate(tasting.tastedOn, 'd MMM yyyy')}
      badge={
        <>
          <Icon name="star" size={12} color="star" />
          <AppText variant="caption" color="heading">
            {tasting.rating}
          </AppText>
        </>
      }
      badgeLabel={formatCount(tasting.rating, 'star')}
      onPress={() => navigation.navigate('Tasting', { tastingId: tasting.id })}
    />
  );
});
