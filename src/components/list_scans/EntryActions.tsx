import type { AdviceWine } from '@corklight/core/advice/adviceWine';
import { getStyleNoun } from '@corklight/core/advice/wineTraits';
import type { AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { toPrivateWineFields } from '@corklight/core/list_scans/entryWine';
import type { ListScan } from '@corklight/core/list_scans/listScan';
import { formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { useFavoriteToggle } from '../../hooks/useFavorites';
import { cacheWineSummary } from '../../hooks/useWines';
import { savePrivateWine } from '../../stores/cellar/privateWines';
import { showErrorToast } from '../../stores/toast';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { useOpenStyle } from '../styles/useOpenStyle';

type RecordForm = 'BottleForm' | 'TastingForm';

export interface EntryActionsProps {
  listScan: ListScan;
  assessedEntry: AssessedEntry;
  /** Called before another screen opens. */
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

export function EntryActions({ listScan, assessedEntry, onClose }: EntryActionsProps) {
  const navigation = useNavigation();
  const openStyle = useOpenStyle();
  const { entry, entryIndex, advice } = assessedEntry;
  const vintage = formatVintage(entry) || undefined;

  /** An unmatched entry becomes a private wine on the way to `destination`. */
  async function openWine(destination: 'Wine' | RecordForm, adviceWine: AdviceWine) {
    onClose();
    try {
      const wine =
        entry.wine ??
        (await savePrivateWine(listScan.userId, toPrivateWineFields(entry, adviceWine)));
      cacheWineSummary(wine);
      navigation.navigate(destination, { wineId: wine.id, vintage });
    } catch (error) {
      showErrorToast(error);
    }
  }

  /** An entry with no style goes through the private wine form, which asks for its type. */
  function openRecordForm(form: RecordForm): void {
    if (advice) {
      void openWine(form, advice.wine);
      return;
    }
    onClose();
    navigation.navigate('PrivateWineForm', {
      name: entry.name,
      vintage,
      labelText: entry.rawText,
      next: form,
    });
  }

  function openStylePage(styleId: string): void {
    onClose();
    openStyle(styleId);
  }

  function openCorrection(): void {
    onClose();
    navigation.navigate('CorrectEntry', {
      listScanId: listScan.id,
      entryIndex,
      entryName: entry.name,
      isMatched: entry.wine !== null,
    });
  }

  return (
    <MenuGroup>
      {advice?.wine.id ? (
        <>
          <MenuRow
            icon="wine-outline"
            label="See this wine"
            onPress={() => openWine('Wine', advice.wine)}
          />
          <FavoriteRow wineId={advice.wine.id} />
        </>
      ) : null}
      {advice && (
        <MenuRow
          icon="book-outline"
          label={`About ${getStyleNoun(advice.style)}`}
          onPress={() => openStylePage(advice.style.id)}
        />
      )}
      <MenuRow
        icon="create-outline"
        label="Log tasting"
        onPress={() => openRecordForm('TastingForm')}
      />
      <MenuRow
        icon="add-circle-outline"
        label="Add to cellar"
        onPress={() => openRecordForm('BottleForm')}
      />
      <MenuRow
        icon="search-outline"
        label={entry.wine ? 'Wrong wine? Correct it' : 'Find it in the catalog'}
        onPress={openCorrection}
      />
    </MenuGroup>
  );
}
