import type { WineSummary } from '@corklight/core/wine';
import { StackActions } from '@react-navigation/native';
import { Screen } from '../components/common/Screen';
import { OwnWineChoices } from '../components/private_wine/OwnWineChoices';
import { WineChooser } from '../components/search/WineChooser';
import { cacheWineSummary } from '../hooks/useWines';
import type { ScreenProps } from '../navigation/routes';

export function WinePickerScreen({ navigation, route }: ScreenProps<'WinePicker'>) {
  const { next, collectionId } = route.params;

  function openForm(wine: WineSummary): void {
    cacheWineSummary(wine);
    navigation.dispatch(StackActions.replace(next, { wineId: wine.id, collectionId }));
  }

  return (
    <Screen kind="form" title="Which wine?" isScrollable={false}>
      <WineChooser
        onSelect={openForm}
        renderHeader={searchText => (
          <OwnWineChoices
            searchText={searchText}
            onSelect={openForm}
            onCreate={() =>
              navigation.replace('PrivateWineForm', { name: searchText, next, collectionId })
            }
          />
        )}
      />
    </Screen>
  );
}
