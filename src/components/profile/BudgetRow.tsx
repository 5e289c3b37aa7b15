import { useState } from 'react';
import { useBudget } from '../../hooks/usePalate';
import { storePreferences } from '../../stores/preferences';
import { MenuRow } from '../common/MenuRow';
import { OptionSheet } from '../common/OptionSheet';
import { BOTTLE_BUDGETS, BUDGET_PROMPT } from '../quiz/budgetOptions';

export function BudgetRow() {
  const budgetUsd = useBudget();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const budgetLabel = budgetUsd === null ? 'Not set' : `Up to $${budgetUsd} a bottle`;
  return (
    <>
      <MenuRow
        icon="pricetag-outline"
        label="Budget"
        detail={budgetLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={BUDGET_PROMPT}
          options={BOTTLE_BUDGETS}
          value={budgetUsd}
          onSelect={value => storePreferences({ budgetUsd: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
