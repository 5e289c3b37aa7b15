import { z } from 'zod';
import { accountFormat } from './account';

const { memberPalate, memberBudgetUsd } = accountFormat.schema.shape;

export const unsentPreferencesFormat = {
  name: 'unsentPreferences',
  schema: z
    .object({ palate: memberPalate.unwrap(), budgetUsd: memberBudgetUsd.unwrap() })
    .partial(),
};
