import { clearRecentSearches, useRecentSearchStore } from '../../stores/recentSearches';
import { Button } from '../common/Button';
import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';

export function RecentSearches({ onSelect }: { onSelect(text: string): void }) {
  const searches = useRecentSearchStore(state => state.searches);
  if (searches.length === 0) {
    return null;
  }
  return (
    <Section
      title="Recent searches"
      action={
        <Button
          label="Clear"
          accessibleLabel="Clear recent searches"
          variant="plain"
          onPress={clearRecentSearches}
        />
      }
    >
      <Carousel>
        {searches.map(search => (
          <Pill key={search} label={search} icon="time-outline" onPress={() => onSelect(search)} />
        ))}
      </Carousel>
    </Section>
  );
}
