import type { CellarItem } from '@corklight/core/cellar/cellarItems';
import { formatVintage } from '@corklight/core/vintage';
import { useNavigation } from '@react-navigation/native';
import { getDevice } from '../device/deviceRegistry';
import { deleteBottles, drinkBottle } from '../stores/cellar/edits';
import { showErrorToast, showToast } from '../stores/toast';

function createUndoAction(undoChange: () => Promise<unknown>) {
  return { label: 'Undo', onPress: () => undoChange().catch(showErrorToast) };
}

/** The actions of the bottle screen. Those that remove the entry also leave the screen. */
export function useBottleActions(item: CellarItem) {
  const navigation = useNavigation();
  const { bottle } = item;

  function logTasting(): void {
    navigation.navigate('TastingForm', { wineId: bottle.wineId, vintage: formatVintage(bottle) });
  }

  async function drinkOne(): Promise<void> {
    const remainingCount = bottle.quantity - 1;
    const undoDrink = await drinkBottle(item);
    getDevice().playHaptic('success');
    showToast(remainingCount > 0 ? `Cheers! ${remainingCount} left.` : 'That was the last one.', {
      actions: [createUndoAction(undoDrink), { label: 'Log tasting', onPress: logTasting }],
    });
    if (remainingCount === 0) {
      navigation.goBack();
    }
  }

  async function deleteBottle(): Promise<void> {
    const undoDelete = await deleteBottles(bottle, item.wine);
    showToast('Deleted from your cellar', { actions: [createUndoAction(undoDelete)] });
    navigation.goBack();
  }

  return {
    drinkOne: () => drinkOne().catch(showErrorToast),
    deleteBottle: () => deleteBottle().catch(showErrorToast),
    logTasting,
  };
}
