import { mealSchema } from '@corklight/core/list_scans/listScan';
import { useState } from 'react';
import { describeError } from '../../utils/describeError';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { Sheet } from '../common/Sheet';
import { MealField } from './MealField';

interface MealCardProps {
  meal: string | null;
  /** Whether the wine knowledge or the model rated the meal. */
  isRated: boolean;
  saveMeal: { isPending: boolean; error: Error | null; mutate(meal: string): void };
}

function describeMealStatus({ meal, isRated, saveMeal }: MealCardProps): string {
  if (meal === null) {
    return 'We’ll choose a wine to suit it';
  }
  if (isRated) {
    return 'Ranked for this meal';
  }
  return saveMeal.isPending
    ? 'Asking the sommelier…'
    : 'We don’t know this dish. Try its main ingredient.';
}

/** Shows the list's meal, and edits it in a sheet. */
export function MealCard(props: MealCardProps) {
  const { meal, saveMeal } = props;
  const [isEditing, setIsEditing] = useState(false);
  const [draft, setDraft] = useState(meal ?? '');
  const parsedDraft = mealSchema.safeParse(draft);

  function submitMeal(): void {
    if (parsedDraft.success) {
      setIsEditing(false);
      saveMeal.mutate(parsedDraft.data);
    }
  }

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="restaurant-outline"
          label={meal ?? 'Add your meal'}
          detail={describeMealStatus(props)}
          onPress={() => setIsEditing(true)}
        />
      </MenuGroup>
      <ErrorNotice message={saveMeal.error && `Meal not saved: ${describeError(saveMeal.error)}`} />
      {isEditing && (
        <Sheet title="Your meal" onClose={() => setIsEditing(false)}>
          <MealField value={draft} onChangeText={setDraft} onSubmit={submitMeal} />
          <Button label="Re-rank the list" isDisabled={!parsedDraft.success} onPress={submitMeal} />
        </Sheet>
      )}
    </>
  );
}
