import { mealSchema, type ListScan } from '@corklight/core/list_scans/listScan';
import { isMealApplied } from '@corklight/core/list_scans/rankEntries';
import { useState } from 'react';
import { useSetListMeal } from '../../hooks/useListScans';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';
import { MealField } from './MealField';

function describeMealStatus(listScan: ListScan): string {
  if (listScan.meal === null) {
    return 'We’ll rank the wines to suit it';
  }
  return isMealApplied(listScan)
    ? 'Ranked for this meal. Tap to change it.'
    : 'The meal wasn’t applied: the sommelier is unavailable, so this is ranked by palate. Tap to retry.';
}

/** Shows the list's meal, and edits it in a sheet. */
export function MealCard({ listScan }: { listScan: ListScan }) {
  const [isEditing, setIsEditing] = useState(false);
  const [meal, setMeal] = useState(listScan.meal ?? '');
  const saveMeal = useSetListMeal(listScan.id);
  const closeSheet = () => setIsEditing(false);
  const submitMeal = () => saveMeal.mutate(meal, { onSuccess: closeSheet });
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="restaurant-outline"
          label={listScan.meal ?? 'Add your meal'}
          detail={describeMealStatus(listScan)}
          onPress={() => setIsEditing(true)}
        />
      </MenuGroup>
      {isEditing && (
        <Sheet title="Your meal" onClose={closeSheet}>
          <MealField value={meal} onChangeText={setMeal} onSubmit={submitMeal} />
          <SubmitButton
            label="Re-rank the list"
            isDisabled={!mealSchema.safeParse(meal).success}
            mutation={saveMeal}
            onPress={submitMeal}
          />
        </Sheet>
      )}
    </>
  );
}
