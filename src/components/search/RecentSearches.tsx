import { clearRecentSearches, useRecentSearchStore } from '../../stores/recentSearches';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Carousel } from '../common/Carousel';
import { Column, Row } from '../common/Layout';
import { Pill } from '../common/Pill';

export function RecentSearches({ onSelect }: { onSelect(text: string): void }) {
  const searches = useRecentSearchStore(state => state.searches);
  if (searches.length === 0) {
    return null;
  }
  return (
    <Column>
      <Row isSpread>
        <AppText role="heading" variant="strong">
          Recent searches
        </AppText>
        <Button
          label="Clear"
          accessibleLabel="Clear recent searches"
          variant="plain"
          onPress={clearRecentSearches}
        />
      </Row>
      <Carousel>
        {searches.map(search => (
          <Pill key={search} label={search} icon="time-outline" onPress={() => onSelect(search)} />
        ))}
      </Carousel>
    </Column>
  );
}
