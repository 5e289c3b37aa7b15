import { splitMeal } from './dishes';

test.each([
  ['steak and sea bass', ['steak', 'sea bass']],
  ['fish and chips', ['fish and chips']],
  ['mac & cheese, oysters', ['mac & cheese', 'oysters']],
  ['steak and mushrooms', ['steak and mushrooms']],
  ['steak and a salad', ['steak', 'salad']],
  ['chicken and chorizo paella', ['chicken and chorizo paella']],
  ['lamb with peas and cod with leeks, bacon', ['lamb with peas', 'cod with leeks, bacon']],
  ['I’m having the lamb and she’s having a Caesar salad', ['lamb', 'Caesar salad']],
  ['steak for me, risotto for my wife', ['steak', 'risotto']],
  ['salt and pepper squid', ['salt and pepper squid']],
  ['entrecôte et daurade', ['entrecôte', 'daurade']],
  ['something nice', []],
  ['', []],
])('the dishes of "%s" are %j', (meal, expected) => {
  expect(splitMeal(meal).map(dish => dish.name)).toEqual(expected);
});
