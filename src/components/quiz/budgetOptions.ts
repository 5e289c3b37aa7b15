export const BUDGET_PROMPT = 'What do you spend on a bottle?';

/** Each limit is the upper end of a price band. */
export const BOTTLE_BUDGETS = [
  { value: 10, label: 'Up to $10', detail: 'Simple and cheerful' },
  { value: 15, label: 'Up to $15', detail: 'A weeknight bottle' },
  { value: 25, label: 'Up to $25', detail: 'Something a little nicer' },
  { value: 50, label: 'Up to $50', detail: 'A treat' },
  { value: 100, label: 'Up to $100', detail: 'The famous names' },
  { value: null, label: 'No set budget', detail: 'Start with everyday prices' },
];
