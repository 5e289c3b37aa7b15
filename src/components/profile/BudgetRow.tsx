import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useBudget } from '../../hooks/usePalate';
import { storeBudget } from '../../stores/account';
import { showErrorToast } from '../../stores/toast';
import { MenuRow } from '../common/MenuRow';
import { OptionSheet } from '../common/OptionSheet';
import { BOTTLE_BUDGETS, BUDGET_PROMPT } from '../quiz/budgetOptions';

export function BudgetRow() {
  const budgetUsd = useBudget();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate, isPending } = useMutation({
    // One scope sends quick successive choices in order.
    scope: { id: 'budget' },
    mutationFn: storeBudget,
    onError: error => showErrorToast(error),
  });
  const budgetLabel = budgetUsd === null ? 'Not set' : `Up to $${budgetUsd} a bottle`;
  return (
    <>
      <MenuRow
        icon="pricetag-outline"
        label="Budget"
        detail={isPending ? 'Saving…' : budgetLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={BUDGET_PROMPT}
          options={BOTTLE_BUDGETS}
          value={budgetUsd}
          onSelect={value => mutate(value)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
