/** The drawings that the app has for quiz answers, with one line for each question. */
// prettier-ignore
export type QuizPicture =
  | 'espresso' | 'milkCoffee' | 'mocha' | 'noCoffee'
  | 'apple' | 'peach' | 'strawberry' | 'plums' | 'mango'
  | 'chocolate' | 'sorbet' | 'iceCream' | 'pudding' | 'cheese'
  | 'sparklingWater' | 'lemonade' | 'icedTea' | 'juice' | 'soda'
  | 'limes' | 'lemon' | 'yogurt' | 'noLemon'
  | 'strongTea' | 'milkJug' | 'honey' | 'paleTea'
  | 'grill' | 'mushroom' | 'fish' | 'curry' | 'fries'
  | 'sea' | 'flower' | 'forest' | 'campfire' | 'bread';
