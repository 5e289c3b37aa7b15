export interface DishClause {
  dishes: string[];
  /** The clause's tokens, in which "dish" replaces each word of a dish. */
  wineTokens: string[];
}

const INGREDIENT_CLAUSE = /^(?:with )?(?:lots|loads|plenty|full) of dish\b/;
const HEAT_PHRASE =
  /(?<!\b(?:not|isnt) )\b(?:pretty|really|very|quite|super|extra) hot\b(?! (?:out\w*|day|weather|today|tonight|here))/;
/** Beside any other dish, "hot" may be a temperature. */
const CHILI_DISH = /\b(?:chill?i|salsa|tacos?|burritos?|enchiladas?|fajitas?|stir fry)\b/;

/** Beside a dish, these only introduce it: "for dessert, a lemon tart". */
const COURSE =
  /^(?:dessert|pudding|brunch|starters?|appetizers?|bbq|barbecue|picnic|vegan|vegetarian)$/;

/** Lists the dishes of `clauses`. "Chili, lots of beans and pretty hot" is one spicy dish. */
export function combineDishes(clauses: DishClause[]): string[] {
  const allDishes: string[] = [];
  for (const { dishes, wineTokens } of clauses) {
    const listsIngredients = allDishes.length > 0 && INGREDIENT_CLAUSE.test(wineTokens.join(' '));
    if (listsIngredients) {
      allDishes.push(`${allDishes.pop()} with ${dishes.join(' and ')}`);
    } else {
      allDishes.push(...dishes);
    }
  }
  const isHot = clauses.some(({ wineTokens }) => HEAT_PHRASE.test(wineTokens.join(' ')));
  const specificDishes = allDishes.filter(dish => !COURSE.test(dish));
  return (specificDishes.length > 0 ? specificDishes : allDishes).map(dish =>
    isHot && CHILI_DISH.test(dish) && !dish.includes('spicy') ? `spicy ${dish}` : dish,
  );
}
