import type { WineSummary } from '@corklight/core/wine';
import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Screen } from '../components/common/Screen';
import { OwnWineChoices } from '../components/private_wine/OwnWineChoices';
import { WineChooser } from '../components/search/WineChooser';
import { useRelink } from '../hooks/useRelink';
import { cacheWineSummary } from '../hooks/useWines';
import type { ScreenProps } from '../navigation/routes';
import { showErrorToast } from '../stores/toast';

export function WinePickerScreen({ navigation, route }: ScreenProps<'WinePicker'>) {
  const { params } = route;
  const relink = useMutation({
    mutationFn: useRelink('relinkTarget' in params ? params.relinkTarget : undefined),
    onError: showErrorToast,
  });

  function selectWine(wine: WineSummary): void {
    if ('next' in params) {
      const { next, collectionId } = params;
      cacheWineSummary(wine);
      navigation.dispatch(StackActions.replace(next, { wineId: wine.id, collectionId }));
    } else {
      relink.mutate(wine, { onSuccess: () => navigation.goBack() });
    }
  }

  return (
    <Screen kind="form" title="Which wine?" isScrollable={false}>
      <WineChooser
        onSelect={selectWine}
        renderHeader={searchText => (
          <OwnWineChoices
            searchText={searchText}
            onSelect={selectWine}
            onCreate={() => navigation.replace('PrivateWineForm', { ...params, name: searchText })}
          />
        )}
      />
    </Screen>
  );
}
