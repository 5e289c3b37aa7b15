import { compareBottles, MAX_COMPARED_BOTTLES } from '@corklight/core/bottle_scans/compareBottles';
import { findFoods } from '@corklight/core/knowledge/foods';
import { mealSchema } from '@corklight/core/list_scans/listScan';
import { useMemo } from 'react';
import { UnknownDishNote } from '../components/advice/UnknownDishNote';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { IconNote } from '../components/common/IconNote';
import { Card, Column } from '../components/common/Layout';
import { Screen } from '../components/common/Screen';
import { MealField } from '../components/list_scans/MealField';
import { ComparedBottleCard, WinnerCard } from '../components/scan/comparison/ComparisonCards';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useScanNavigation } from '../hooks/useScanNavigation';
import { useComparedBottles } from '../hooks/useScannedBottles';
import { useMemberModel } from '../hooks/useVerdict';
import type { ScreenProps } from '../navigation/routes';
import { clearComparison, setComparisonMeal, useComparisonMeal } from '../stores/scans/recentScans';

const TITLE = 'Compare';

export function ScanComparisonScreen({ navigation }: ScreenProps<'ScanComparison'>) {
  const { openCamera } = useScanNavigation();
  const bottles = useComparedBottles();
  const mealText = useComparisonMeal();
  const meal = mealSchema.safeParse(useDebouncedValue(mealText)).data ?? '';
  const foods = useMemo(() => findFoods(meal), [meal]);
  const comparison = compareBottles(useMemberModel(), bottles, foods);

  if (bottles.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          scene="scans"
          title="No bottles to compare"
          hint="Scan a bottle and tap “Scan another”. We’ll pick the best of up to five."
          actions={[{ label: 'Scan a bottle', onPress: openCamera }]}
        />
      </Screen>
    );
  }
  const footer = bottles.length < MAX_COMPARED_BOTTLES && (
    <Button
      label="Scan another"
      icon="scan-outline"
      variant={bottles.length > 1 ? 'secondary' : 'primary'}
      onPress={openCamera}
    />
  );
  return (
    <Screen
      title={TITLE}
      action={<IconButton label="Clear" icon="trash-outline" onPress={clearComparison} />}
      footer={footer}
    >
      <Column gap="md">
        <MealField value={mealText} onChangeText={setComparisonMeal} />
        {meal !== '' && foods.length === 0 && <UnknownDishNote />}
        {comparison ? (
          <>
            <WinnerCard {...comparison} />
            {comparison.others.map(({ option, reason }) => (
              <ComparedBottleCard key={option.scan.id} bottle={option} reason={reason} />
            ))}
          </>
        ) : (
          <>
            {bottles.length === 1 ? (
              <IconNote icon="trophy-outline" text="Scan one more, and we’ll pick a winner." />
            ) : (
              <Card surface="raised">
                <IconNote
                  icon="trophy-outline"
                  text="To pick a winner, we need to know your meal or your taste."
                />
                <Button label="Take the quiz" onPress={() => navigation.navigate('Quiz')} />
              </Card>
            )}
            {bottles.map(bottle => (
              <ComparedBottleCard key={bottle.scan.id} bottle={bottle} />
            ))}
          </>
        )}
      </Column>
    </Screen>
  );
}
