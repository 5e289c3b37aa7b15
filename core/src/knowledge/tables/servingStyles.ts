export interface ServingStyle {
  servingTip: string;
  everydayDishes: string;
  pairingReason: string;
  /** For a wine whose region, grape and country have no dishes of their own. */
  classicDishes: string;
}

// prettier-ignore
export const SERVING_STYLES = {
  lightRed: {
    servingTip: 'It is best slightly cool, after 20 minutes in the fridge.',
    everydayDishes: 'Roast chicken, grilled salmon, mushroom pasta or a plate of ham and salami.',
    pairingReason: 'Duck, pork or mushrooms. It is light enough not to bury mild meat, and its freshness cuts through the fat.',
    classicDishes: 'pâté en croûte, or roast quail with lentils',
  },
  freshRed: {
    servingTip: 'It tastes best with food, at cool room temperature.',
    everydayDishes: 'Pizza, spaghetti bolognese, lasagne or roast pork.',
    pairingReason: 'Tomato sauces, roast pork or duck. Its acidity keeps up with a tangy sauce and cuts through fat, where a softer red would taste flat.',
    classicDishes: 'osso buco, or porchetta with fennel',
  },
  softRed: {
    servingTip: 'Serve it at cool room temperature, with or without food.',
    everydayDishes: 'Burgers, sausages, meatballs or roasted vegetables.',
    pairingReason: 'Roast pork, lamb chops or grilled vegetables. It matches their weight, and its moderate tannin needs no fatty cut to soften it.',
    classicDishes: 'navarin of lamb, or veal chop with sage',
  },
  firmRed: {
    servingTip: 'If it is young, decant it for an hour to soften it.',
    everydayDishes: 'Steak, roast lamb, beef stew or aged cheddar.',
    pairingReason: 'Marbled beef, lamb or aged cheese. Fat and salt soften its firm tannins, which lets the fruit show.',
    classicDishes: 'côte de boeuf, or saddle of venison with juniper',
  },
  ripeRed: {
    servingTip: 'Serve it at cool room temperature, in a large glass.',
    everydayDishes: 'Barbecue ribs, burgers, steak or a hearty stew.',
    pairingReason: 'Barbecued or slow-braised meat. Its ripe fruit echoes smoky, sweet sauces, and it has the body to match a heavy dish.',
    classicDishes: 'braised oxtail, or slow-roasted lamb shoulder',
  },
  sweetishRed: {
    servingTip: 'Serve it lightly chilled.',
    everydayDishes: 'Barbecue chicken, pepperoni pizza or spicy sausages.',
    pairingReason: 'Glazed or spicy meat. Its sweetness matches a sticky sauce and calms chili, which would make a dry red taste bitter.',
    classicDishes: 'char siu pork, or duck with plum sauce',
  },
  crispWhite: {
    servingTip: 'Serve it well chilled.',
    everydayDishes: 'Grilled fish, shrimp, a green salad or goat cheese.',
    pairingReason: 'Shellfish, fried fish or tangy cheese. Its high acidity works like a squeeze of lemon, cutting oil and standing up to a dressing.',
    classicDishes: 'a plateau de fruits de mer, or sea bass baked in salt',
  },
  softWhite: {
    servingTip: 'Serve it chilled, with or without food.',
    everydayDishes: 'Chicken salad, baked fish, pesto pasta or quiche.',
    pairingReason: 'Mild fish, chicken or vegetables. It is gentle, so simple cooking suits it; a sharp dressing would make it taste flat.',
    classicDishes: 'risotto primavera, or trout with almonds',
  },
  richWhite: {
    servingTip: 'Take it out of the fridge 20 minutes before you pour it.',
    everydayDishes: 'Roast chicken, salmon, creamy pasta or mac and cheese.',
    pairingReason: 'Poultry, lobster or anything in a cream sauce. Its body matches a rich dish that would make a lighter white taste thin.',
    classicDishes: 'turbot with beurre blanc, or blanquette de veau',
  },
  sweetishWhite: {
    servingTip: 'Serve it well chilled.',
    everydayDishes: 'Thai curry, sweet and sour pork, spicy noodles or glazed ham.',
    pairingReason: 'Spicy or sweet and sour dishes. Its sugar cools chili heat, and it has no tannin to make the burn worse.',
    classicDishes: 'Sichuan tea-smoked duck, or roast pork with apples',
  },
  dryRose: {
    servingTip: 'Serve it well chilled, and drink it young.',
    everydayDishes: 'Salads, grilled chicken, shrimp or a picnic.',
    pairingReason: 'Garlic, herbs and olive oil. It has a white’s freshness for fish and just enough red fruit for grilled meat.',
    classicDishes: 'salade niçoise, pissaladière or grilled red mullet',
  },
  drySparkling: {
    servingTip: 'Serve it cold, and ease the cork out slowly.',
    everydayDishes: 'Fish and chips, fried chicken, sushi or salty snacks.',
    pairingReason: 'Anything fried, salty or creamy. Bubbles and acidity clear the fat, so each bite tastes like the first.',
    classicDishes: 'oysters, gougères or blinis with smoked salmon',
  },
  redSparkling: {
    servingTip: 'Serve it chilled, even though it is red.',
    everydayDishes: 'Pizza, lasagne or a plate of ham and salami.',
    pairingReason: 'Cured meat or rich pasta. Bubbles and a little tannin both clear fat from the mouth.',
    classicDishes: 'cotechino with lentils, or gnocco fritto with salumi',
  },
  lightSweet: {
    servingTip: 'Serve it cold.',
    everydayDishes: 'Strawberries, fruit salad, sponge cake or a fruit tart.',
    pairingReason: 'Fruit and airy desserts. It is sweet enough to match them, but too light for chocolate or caramel.',
    classicDishes: 'poached peaches, pavlova or panettone',
  },
  richSweet: {
    servingTip: 'Serve it chilled, in small glasses.',
    everydayDishes: 'Apple pie, cheesecake, crème brûlée or blue cheese.',
    pairingReason: 'Fruit or custard desserts, or blue cheese. The wine should be sweeter than the dish, and salt makes a fine contrast.',
    classicDishes: 'tarte Tatin, foie gras or Roquefort',
  },
  darkSweet: {
    servingTip: 'Serve it slightly cool, in small glasses.',
    everydayDishes: 'Chocolate cake, pecan pie, nuts or blue cheese.',
    pairingReason: 'Chocolate, nuts or strong cheese. It has the sugar and weight to match food that would flatten a lighter wine.',
    classicDishes: 'Stilton with walnuts, or a dark chocolate tart',
  },
  dryFortified: {
    servingTip: 'Serve it chilled, in small glasses.',
    everydayDishes: 'Olives, salted almonds, cured ham or hard cheese.',
    pairingReason: 'Salty, savory snacks. Its nutty tang stands up to brine and vinegar, which spoil most wines.',
    classicDishes: 'jamón ibérico, pescaíto frito or aged Manchego',
  },
} satisfies Record<string, ServingStyle>;
