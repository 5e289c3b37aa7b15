/** Offered as chips wherever the app asks what someone is eating. */
export const COMMON_DISHES = [
  'Pasta',
  'Pizza',
  'Steak',
  'Roast chicken',
  'Salmon',
  'Sushi',
  'Burgers',
  'Tacos',
  'Curry',
  'Salad',
  'Cheese',
  'Chocolate',
];
