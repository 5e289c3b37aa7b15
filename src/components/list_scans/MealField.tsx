import { mealSchema } from '@corklight/core/list_scans/listScan';
import { Carousel } from '../common/Carousel';
import { Column } from '../common/Layout';
import { Pill } from '../common/Pill';
import { TextField } from '../common/TextField';

const MEAL_SUGGESTIONS = [
  'Steak',
  'Fish',
  'Pizza',
  'Roast chicken',
  'Pasta',
  'Spicy curry',
  'Salad',
  'Cheese',
  'Dessert',
];

interface MealFieldProps {
  value: string;
  onChangeText(meal: string): void;
  onSubmit?: () => void;
}

export function MealField({ value, onChangeText, onSubmit }: MealFieldProps) {
  return (
    <Column gap="xs">
      <TextField
        label="What are you eating? (optional)"
        placeholder="One dish, or two"
        enterKeyHint="done"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        error={mealSchema.safeParse(value).error?.issues[0].message}
      />
      <Carousel>
        {MEAL_SUGGESTIONS.map(meal => (
          <Pill
            key={meal}
            label={meal}
            isSelected={meal === value}
            onPress={() => onChangeText(meal === value ? '' : meal)}
          />
        ))}
      </Carousel>
    </Column>
  );
}
