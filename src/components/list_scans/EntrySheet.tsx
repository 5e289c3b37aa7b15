import type { RankedEntry } from '@corklight/core/list_scans/rankEntries';
import { formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { useFavoriteToggle } from '../../hooks/useFavorites';
import { cacheWineSummary } from '../../hooks/useWines';
import { AppText } from '../common/AppText';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { getEntryTitle } from './EntryCard';

interface EntrySheetProps {
  listScanId: string;
  entry: RankedEntry;
  onClose(): void;
}

function FavoriteRow({ wineId }: { wineId: string }) {
  const { isFavorite, toggleFavorite } = useFavoriteToggle(wineId);
  return (
    <MenuRow
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      onPress={toggleFavorite}
    />
  );
}

export function EntrySheet({ listScanId, entry, onClose }: EntrySheetProps) {
  const navigation = useNavigation();
  const { wineId, entryIndex } = entry;
  const vintage = formatVintage(entry) || undefined;

  // An unmatched entry becomes a private wine on the way to its destination.
  function openWine(destination: 'Wine' | 'BottleForm' | 'TastingForm'): void {
    onClose();
    if (entry.wine) {
      cacheWineSummary(entry.wine);
      navigation.navigate(destination, { wineId: entry.wine.id, vintage });
      return;
    }
    navigation.navigate('PrivateWineForm', {
      name: entry.name,
      vintage,
      type: entry.estimatedStyle?.type,
      labelText: entry.rawText,
      next: destination === 'Wine' ? undefined : destination,
    });
  }

  function openCorrection(): void {
    onClose();
    navigation.navigate('CorrectEntry', {
      listScanId,
      entryIndex,
      entryName: entry.name,
      isMatched: wineId !== null,
    });
  }

  return (
    <Sheet title={getEntryTitle(entry)} onClose={onClose}>
      <AppText variant="small">On the list: {entry.rawText}</AppText>
      <MenuGroup>
        <MenuRow
          icon="wine-outline"
          label={wineId ? 'See this wine' : 'See how it might taste'}
          onPress={() => openWine('Wine')}
        />
        {wineId !== null && <FavoriteRow wineId={wineId} />}
        <MenuRow
          icon="create-outline"
          label="Log tasting"
          onPress={() => openWine('TastingForm')}
        />
        <MenuRow
          icon="add-circle-outline"
          label="Add to cellar"
          onPress={() => openWine('BottleForm')}
        />
        <MenuRow
          icon="search-outline"
          label={wineId ? 'Wrong wine? Correct it' : 'Find it in the catalog'}
          onPress={openCorrection}
        />
      </MenuGroup>
    </Sheet>
  );
}
