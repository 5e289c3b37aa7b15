import type { PalateType } from '../palate';
import type { Taste } from '../taste';
import type { QuizPicture } from './pictures';

export interface QuizOption {
  picture: QuizPicture;
  label: string;
  detail: string;
  /** The taste values that this answer suggests. */
  taste: Partial<Taste>;
  /** The points that this answer gives to each wine type. */
  points: Partial<Record<PalateType, number>>;
}

export interface QuizQuestion {
  prompt: string;
  options: QuizOption[];
}

// prettier-ignore
export const QUIZ_QUESTIONS: QuizQuestion[] = [
  {
    prompt: 'How do you take your coffee?',
    options: [
      { picture: 'espresso', label: 'Black and strong', detail: 'Espresso, no sugar', taste: { sweetness: 1, tannin: 5, body: 4.5 }, points: { bold_red: 2 } },
      { picture: 'milkCoffee', label: 'With a little milk', detail: 'Smooth, but not sweet', taste: { sweetness: 1.5, tannin: 2.5, body: 3 }, points: { light_red: 2, aromatic_white: 1 } },
      { picture: 'mocha', label: 'Sweet and creamy', detail: 'A mocha or a caramel latte', taste: { sweetness: 4.5, tannin: 1.5, body: 3.5 }, points: { sweet: 2, aromatic_white: 1 } },
      { picture: 'noCoffee', label: 'I skip coffee', detail: 'Too bitter for me', taste: { tannin: 1, body: 1.5 }, points: { crisp_white: 1, sparkling: 1, sweet: 1 } },
    ],
  },
  {
    prompt: 'Which fruit do you reach for first?',
    options: [
      { picture: 'apple', label: 'Green apple', detail: 'Sharp and crunchy', taste: { sweetness: 1, acidity: 5, body: 1.5 }, points: { crisp_white: 3, sparkling: 2 } },
      { picture: 'peach', label: 'Ripe peach', detail: 'Soft and fragrant', taste: { sweetness: 2.5, acidity: 2.5, body: 3 }, points: { aromatic_white: 3, sweet: 1 } },
      { picture: 'strawberry', label: 'Strawberries', detail: 'Juicy and bright', taste: { sweetness: 1.5, acidity: 3.5, body: 2.5 }, points: { light_red: 3, sparkling: 1 } },
      { picture: 'plums', label: 'Dark berries or plums', detail: 'Deep and jammy', taste: { acidity: 3, tannin: 4, body: 4.5 }, points: { bold_red: 3 } },
      { picture: 'mango', label: 'Mango', detail: 'The sweeter the better', taste: { sweetness: 5, acidity: 2 }, points: { sweet: 3, aromatic_white: 1 } },
    ],
  },
  {
    prompt: 'Time for dessert. What will it be?',
    options: [
      { picture: 'chocolate', label: 'Dark chocolate', detail: 'Rich and a bit bitter', taste: { sweetness: 1.5, tannin: 4.5, body: 5 }, points: { bold_red: 2 } },
      { picture: 'sorbet', label: 'Lemon sorbet', detail: 'Light and tangy', taste: { sweetness: 2, acidity: 5, body: 1 }, points: { crisp_white: 2, sparkling: 2 } },
      { picture: 'iceCream', label: 'Vanilla ice cream', detail: 'Creamy and gentle', taste: { sweetness: 2.5, acidity: 2, tannin: 1.5, body: 3.5 }, points: { aromatic_white: 2, sweet: 1 } },
      { picture: 'pudding', label: 'Caramel pudding', detail: 'Sticky and very sweet', taste: { sweetness: 5, body: 4 }, points: { sweet: 3 } },
      { picture: 'cheese', label: 'Cheese instead', detail: 'I don’t have a sweet tooth', taste: { sweetness: 1 }, points: { light_red: 2, bold_red: 1, crisp_white: 1 } },
    ],
  },
  {
    prompt: 'It’s a hot day. What’s in your glass?',
    options: [
      { picture: 'sparklingWater', label: 'Sparkling water', detail: 'I’m there for the bubbles', taste: { sweetness: 1, acidity: 4, body: 1.5 }, points: { sparkling: 4 } },
      { picture: 'lemonade', label: 'Fresh lemonade', detail: 'More lemon than sugar', taste: { sweetness: 1.5, acidity: 5 }, points: { crisp_white: 3 } },
      { picture: 'icedTea', label: 'Iced tea', detail: 'Unsweetened', taste: { sweetness: 1, tannin: 3.5 }, points: { light_red: 2, bold_red: 2 } },
      { picture: 'juice', label: 'Fruit juice', detail: 'Tropical, if there is some', taste: { sweetness: 3, acidity: 3 }, points: { aromatic_white: 3, sweet: 1 } },
      { picture: 'soda', label: 'A sweet soda', detail: 'Cola or cream soda', taste: { sweetness: 4.5 }, points: { sweet: 3, sparkling: 1 } },
    ],
  },
  {
    prompt: 'How do you feel about sour things?',
    options: [
      { picture: 'limes', label: 'Love them', detail: 'Extra lime, extra pickles', taste: { acidity: 5 }, points: { crisp_white: 2, sparkling: 1 } },
      { picture: 'lemon', label: 'I like a bit of zing', detail: 'A good salad dressing', taste: { acidity: 3.8 }, points: { light_red: 1, sparkling: 1 } },
      { picture: 'yogurt', label: 'Only a hint', detail: 'Plain yogurt is enough', taste: { acidity: 2.6 }, points: { bold_red: 1, aromatic_white: 1 } },
      { picture: 'noLemon', label: 'No, thank you', detail: 'They make me wince', taste: { acidity: 1.2 }, points: { sweet: 1, aromatic_white: 1 } },
    ],
  },
  {
    prompt: 'Your tea has brewed far too long. What now?',
    options: [
      { picture: 'strongTea', label: 'Drink it happily', detail: 'I like that strong, dry feel', taste: { tannin: 5 }, points: { bold_red: 3 } },
      { picture: 'milkJug', label: 'Soften it a little', detail: 'A splash of milk or water', taste: { tannin: 2.5 }, points: { light_red: 2 } },
      { picture: 'honey', label: 'Stir in honey', detail: 'Until the bitterness is gone', taste: { sweetness: 4, tannin: 1.5 }, points: { sweet: 2, aromatic_white: 1 } },
      { picture: 'paleTea', label: 'Make a new cup', detail: 'I like it pale and delicate', taste: { tannin: 1, body: 1.5 }, points: { crisp_white: 1, aromatic_white: 1, sparkling: 1 } },
    ],
  },
  {
    prompt: 'Pick your ideal dinner.',
    options: [
      { picture: 'grill', label: 'Something off the grill', detail: 'Smoky and hearty', taste: { tannin: 4.5, body: 5 }, points: { bold_red: 3 } },
      { picture: 'mushroom', label: 'Mushroom pasta', detail: 'Earthy and comforting', taste: { tannin: 2.5, body: 3 }, points: { light_red: 3 } },
      { picture: 'fish', label: 'Fish or a big salad', detail: 'Fresh and light', taste: { acidity: 4.5, body: 1.5 }, points: { crisp_white: 3 } },
      { picture: 'curry', label: 'A fragrant curry', detail: 'Ginger, coconut and spice', taste: { sweetness: 2.5, body: 3 }, points: { aromatic_white: 3, sweet: 1 } },
      { picture: 'fries', label: 'Crispy bites to share', detail: 'Salty and golden', taste: { acidity: 4, body: 2 }, points: { sparkling: 3 } },
    ],
  },
  {
    prompt: 'Which smell makes you happiest?',
    options: [
      { picture: 'sea', label: 'Sea air', detail: 'Or freshly cut grass', taste: { body: 1.5 }, points: { crisp_white: 2 } },
      { picture: 'flower', label: 'A flower shop', detail: 'Roses and blossom', taste: { sweetness: 2.5 }, points: { aromatic_white: 2, sweet: 1 } },
      { picture: 'forest', label: 'A forest after rain', detail: 'Leaves and damp earth', taste: { body: 2.5 }, points: { light_red: 2 } },
      { picture: 'campfire', label: 'A campfire', detail: 'Smoke and warm wood', taste: { body: 4.5 }, points: { bold_red: 2 } },
      { picture: 'bread', label: 'A bakery', detail: 'Warm bread and pastry', taste: { body: 3 }, points: { sparkling: 2, sweet: 1 } },
    ],
  },
];
