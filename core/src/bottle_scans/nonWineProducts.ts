/** The error messages of `recognizeLabel` for the bottles that are mistaken for wine. */
export const NON_WINE_MESSAGES = {
  pomaceBrandy:
    'This looks like grappa or marc, a strong spirit made from grape skins. It has about three times the alcohol of wine.',
  brandy:
    'This looks like brandy, a strong spirit made from wine or fruit. It has about three times the alcohol of wine.',
  spirit: 'This looks like a strong spirit, such as whisky, gin or rum. Corklight only knows wine.',
  liqueur: 'This looks like a liqueur, a sweet flavored spirit. Corklight only knows wine.',
  beer: 'This looks like beer. Corklight only knows wine.',
  cider: 'This looks like cider, which is made from apples or pears. Corklight only knows wine.',
  sake: 'This looks like sake, which is brewed from rice. Corklight only knows grape wine.',
  oliveOil: 'This looks like olive oil, which many wineries also make. Save it for the salad.',
  vinegar: 'This looks like vinegar. It’s for cooking, not for drinking.',
  softDrink: 'This looks like juice, water or a soft drink. Corklight only knows wine.',
};

export type NonWineProduct = keyof typeof NON_WINE_MESSAGES;

export function isNonWineError({ message }: Error): boolean {
  return Object.values(NON_WINE_MESSAGES).includes(message);
}
