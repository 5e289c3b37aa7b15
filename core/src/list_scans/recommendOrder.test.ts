import { rateStyles } from '../../../test/support/advice';
import { buildWine } from '../../../test/support/catalog';
import { buildListEntry, buildMemberModel, buildPrice } from '../../../test/support/listEntries';
import { BOLD_RED_PALATE, CRISP_WHITE_PALATE } from '../../../test/support/palates';
import { listOpinions } from '../advice/opinions';
import { requireStyle } from '../knowledge/styles';
import { assessEntries } from './assessEntries';
import { describeSharedTotal, describeTotal } from './describeOrder';
import { NO_LIST_FILTERS } from './filterEntries';
import { recommendOrder } from './recommendOrder';

const SWEET_PALATE = { wineType: 'sweet', sweetness: 4.2, acidity: 3, tannin: 1.5, body: 3.5 };

function createOrder(entries, { meal = null, filters = {}, ...taste } = {}) {
  const model = buildMemberModel({ palate: BOLD_RED_PALATE, ...taste });
  return recommendOrder(assessEntries({ meal, entries }, model), {
    model,
    filters: { ...NO_LIST_FILTERS, ...filters },
    currency: '$',
  });
}

function buildMatchedEntry(styleId, prices) {
  const { name, type, taste } = requireStyle(styleId);
  const wine = buildWine({ name, type, styleId, ...taste });
  return buildListEntry(styleId, prices, { wine, wineId: wine.id });
}

const listChoices = ({ winner, runnersUp }) => [winner, ...runnersUp];
const listStyleIds = order => listChoices(order).map(({ advice }) => advice.style.id);

describe('the winner', () => {
  test('an unmatched Brunello beats a matched Pinot Grigio for steak', () => {
    const entries = [
      buildMatchedEntry('pinot-grigio', [50]),
      buildListEntry('brunello-di-montalcino', [120]),
    ];
    expect(createOrder(entries, { meal: 'steak' }).winner).toMatchObject({
      label: 'Order this',
      entry: { name: 'Brunello di Montalcino' },
    });
  });

  test('a red drinker who filters by sparkling wine gets an order', () => {
    const entries = ['prosecco', 'malbec'].map(styleId => buildListEntry(styleId));
    expect(createOrder(entries, { filters: { type: 'sparkling' } })).toMatchObject({
      caveat: null,
      winner: { label: 'Order this', advice: { verdict: { title: 'Fits your request' } } },
    });
  });

  test('the sweetest of the wines that suit the meal is the nearest for a sweet palate', () => {
    const entries = ['bourgueil', 'washington-riesling'].map(styleId => buildListEntry(styleId));
    const order = createOrder(entries, { palate: SWEET_PALATE, meal: 'pork belly' });
    expect(order.winner.advice.style.id).toBe('washington-riesling');
  });

  test('a page of whites advises asking for a red with steak', () => {
    const order = createOrder([buildListEntry('chablis')], { meal: 'steak' });
    expect(order.caveat).toBe('Nothing here suits steak. Ask if they have a red.');
  });

  test('a dessert wine that a filter hides is not reported as missing', () => {
    const entries = ['chablis', 'sauternes'].map(styleId => buildListEntry(styleId));
    const order = createOrder(entries, { meal: 'apple tart', filters: { type: 'white' } });
    expect(order.caveat).toBe('Nothing within your filters suits apple tart.');
  });

  test('the lightest red is the nearest for oysters on a page of reds', () => {
    const entries = ['rioja-crianza', 'beaujolais'].map(styleId => buildListEntry(styleId));
    expect(createOrder(entries, { meal: 'oysters' }).winner.advice.style.id).toBe('beaujolais');
  });

  test('a bottle budget that hides a suitable glass suggests the glass filter', () => {
    const entries = [
      buildListEntry('chablis', [50]),
      buildListEntry('malbec', [buildPrice(20, 'glass')]),
    ];
    const order = createOrder(entries, { meal: 'steak', filters: { budget: 50 } });
    expect(order.caveat).toBe('Nothing within your filters suits steak. Try “By the glass”.');
  });

  test('the cheaper of two equal wines wins', () => {
    const entries = [90, 45].map(price =>
      buildListEntry('malbec', [price], { name: `Malbec ${price}` }),
    );
    expect(createOrder(entries).winner.price.amount).toBe(45);
  });

  test('a wine that the member disliked loses to another style', () => {
    const entries = [buildMatchedEntry('malbec', [40]), buildListEntry('cabernet-sauvignon', [60])];
    const opinions = listOpinions([{ wine: entries[0].wine, rating: 1 }]);
    expect(listStyleIds(createOrder(entries, { opinions, meal: 'steak' }))).toEqual([
      'cabernet-sauvignon',
    ]);
  });

  test('a member with no palate gets the best pairing and no verdict', () => {
    const entries = [buildListEntry('malbec'), buildListEntry('chablis')];
    expect(createOrder(entries, { palate: null, meal: 'oysters' }).winner).toMatchObject({
      entry: { name: 'Chablis' },
      advice: { verdict: null },
    });
  });

  test('a member who rates only alcohol-free wines gets the alcohol-free entry', () => {
    const entries = ['malbec', 'alcohol-free-red'].map(styleId => buildListEntry(styleId));
    const opinions = listOpinions(rateStyles(4, 'alcohol-free-white', 'alcohol-free-sparkling'));
    expect(listStyleIds(createOrder(entries, { opinions, meal: 'steak' }))[0]).toBe(
      'alcohol-free-red',
    );
  });

  test('a dessert wine that is merely fine with the dessert beats a dry wine', () => {
    const entries = ['malbec', 'icewine'].map(styleId => buildListEntry(styleId));
    expect(listStyleIds(createOrder(entries, { meal: 'chocolate cake' }))[0]).toBe('icewine');
  });

  test('by the glass, the price is that of a glass', () => {
    const entries = [buildListEntry('malbec', [buildPrice(11, 'glass'), 40])];
    expect(createOrder(entries, { filters: { isByTheGlass: true } }).winner.price.amount).toBe(11);
  });

  test('the reason quotes the list’s description', () => {
    const entries = [buildListEntry('chardonnay', [40], { tasteWords: ['oaky'] })];
    expect(createOrder(entries).winner.reason).toMatch(/^The list calls it oaky\./);
  });

  test('there is no order when no entry passes the filters', () => {
    expect(createOrder([buildListEntry('malbec')], { filters: { budget: 10 } })).toBeNull();
  });
});

describe('a $900 bottle', () => {
  const entries = [
    buildListEntry('chablis', [60]),
    buildListEntry('chardonnay', [45]),
    buildListEntry('napa-cabernet-sauvignon', [900]),
  ];

  test('comes last without a budget, labelled as a splurge', () => {
    expect(createOrder(entries, { meal: 'steak' }).runnersUp[1]).toMatchObject({
      label: 'A big splurge',
      price: { amount: 900 },
    });
  });

  test('is no choice beside three everyday wines', () => {
    const order = createOrder([...entries, buildListEntry('soave')], { meal: 'steak' });
    expect(listStyleIds(order)).not.toContain('napa-cabernet-sauvignon');
  });

  test('is the reason that nothing suits', () => {
    expect(createOrder(entries, { meal: 'steak' }).caveat).toBe(
      'Nothing at an everyday price suits steak.',
    );
  });

  test('wins within a budget of 1,000', () => {
    const order = createOrder(entries, { meal: 'steak', filters: { budget: 1000 } });
    expect(order.winner.price.amount).toBe(900);
  });
});

describe('when nothing suits', () => {
  test('the winner is called the nearest', () => {
    const order = createOrder([buildListEntry('chablis'), buildListEntry('muscadet')]);
    expect(order).toMatchObject({
      caveat: 'Nothing here is quite your style.',
      winner: { label: 'The nearest' },
    });
  });

  test('a sweet palate is offered Port only for after the fish', () => {
    const entries = ['tawny-port', 'chablis'].map(styleId => buildListEntry(styleId));
    const order = createOrder(entries, { palate: SWEET_PALATE, meal: 'sea bass' });
    expect(listChoices(order)).toMatchObject([
      { entry: { name: 'Chablis' } },
      { label: 'For after the meal' },
    ]);
  });

  test('the nearest wine for a dessert is the sweetest, whatever the palate', () => {
    const entries = ['cabernet-sauvignon', 'prosecco'].map(styleId => buildListEntry(styleId));
    expect(createOrder(entries, { meal: 'apple tart' })).toMatchObject({
      caveat: 'Nothing here suits apple tart. Ask if they have a dessert wine.',
      winner: { entry: { name: 'Prosecco' } },
    });
  });

  test('the winner suits the meal, and a runner-up the taste', () => {
    const entries = ['chablis', 'malbec'].map(styleId => buildListEntry(styleId));
    const order = createOrder(entries, { palate: CRISP_WHITE_PALATE, meal: 'steak' });
    expect(listChoices(order)).toMatchObject([
      { entry: { name: 'Malbec' } },
      { entry: { name: 'Chablis' }, label: 'If your taste comes first' },
    ]);
  });
});

describe('the runners-up', () => {
  const cabernets = ['Heron', 'Zorvath', 'Tidewater'].map(winery =>
    buildListEntry('cabernet-sauvignon', [50], { name: `${winery} Cabernet` }),
  );

  test('differ in style from the winner and each other', () => {
    const entries = [...cabernets, buildListEntry('malbec', [55]), buildListEntry('syrah', [55])];
    expect(new Set(listStyleIds(createOrder(entries, { meal: 'steak' }))).size).toBe(3);
  });

  test.each(['label', 'reason'])('have their own %s, even within one style', field => {
    expect(new Set(listChoices(createOrder(cabernets)).map(choice => choice[field])).size).toBe(3);
  });

  test('exclude another vintage of the winner', () => {
    const entries = [2018, 2019].map(vintage => buildListEntry('malbec', [40], { vintage }));
    expect(createOrder(entries).runnersUp).toEqual([]);
  });

  test('include a red and a white of one name', () => {
    const entries = ['malbec', 'soave'].map(styleId =>
      buildListEntry(styleId, [30], { name: 'House wine' }),
    );
    expect(createOrder(entries).runnersUp).toHaveLength(1);
  });

  test('are called long shots when only the winner suits', () => {
    const entries = ['malbec', 'pinot-grigio', 'chablis'].map(styleId => buildListEntry(styleId));
    expect(createOrder(entries, { meal: 'steak' }).runnersUp).toMatchObject([
      { label: 'A long shot' },
      { label: 'Another long shot' },
    ]);
  });

  test('include a wine for the dish that the winner does not suit', () => {
    const styleIds = ['oaked-chardonnay', 'chablis', 'soave', 'napa-cabernet-sauvignon'];
    const order = createOrder(
      styleIds.map(styleId => buildListEntry(styleId)),
      { palate: CRISP_WHITE_PALATE, meal: 'steak and sea bass' },
    );
    expect(order.runnersUp[0].label).toBe('Better with steak');
  });
});

describe('two dishes', () => {
  const entries = [
    buildListEntry('malbec', [buildPrice(12, 'glass'), 44]),
    buildListEntry('chablis', [buildPrice(14.5, 'glass'), 56]),
    buildListEntry('pinot-noir', [48]),
  ];

  test('get a glass each', () => {
    expect(createOrder(entries, { meal: 'steak and sea bass' }).dishOrder).toMatchObject([
      { dishFit: { dishName: 'steak' }, candidate: { entry: { name: 'Malbec' } } },
      { dishFit: { dishName: 'sea bass' }, candidate: { entry: { name: 'Chablis' } } },
    ]);
  });

  test('the glasses are recommended when no one wine suits', () => {
    const order = createOrder(entries.slice(0, 2), { meal: 'steak and sea bass' });
    expect(order.isDishOrderRecommended).toBe(true);
  });

  test('a glass outside the member’s taste has no verdict against it', () => {
    const { dishOrder } = createOrder(entries, { meal: 'steak and sea bass' });
    expect(dishOrder.map(({ verdict }) => verdict?.grade)).toEqual(['high', undefined]);
  });

  test('the one wine under the recommended glasses is labeled as the alternative', () => {
    const order = createOrder(entries.slice(0, 2), { meal: 'steak and sea bass' });
    expect(order.winner.label).toBe('If you want just one wine');
  });

  test('a bottle budget that hides a glass for one dish suggests that filter', () => {
    const { caveat } = createOrder(
      [
        buildListEntry('chablis', [40]),
        buildListEntry('malbec', [], { prices: [buildPrice(18, 'glass')] }),
      ],
      { meal: 'steak and sea bass', filters: { budget: 50 } },
    );
    expect(caveat).toContain('Try “By the glass”.');
  });

  test('the glasses are not recommended when none suits the member’s taste', () => {
    const order = createOrder(entries, { palate: SWEET_PALATE, meal: 'steak and sea bass' });
    expect(order).toMatchObject({ dishOrder: expect.any(Array), isDishOrderRecommended: false });
  });

  test('the glasses have a total', () => {
    const prices = createOrder(entries, { meal: 'steak and sea bass' }).dishOrder.map(
      ({ price }) => price,
    );
    expect(describeTotal(prices, '$')).toBe('2 glasses: $26.50 in total');
  });

  test('the nearest bottle is a compromise that clashes with neither', () => {
    expect(createOrder(entries, { meal: 'steak and sea bass' }).winner.entry.name).toBe(
      'Pinot Noir',
    );
  });

  test('share the bottle that suits both', () => {
    const { winner } = createOrder(entries, { palate: null, meal: 'salmon and duck' });
    expect(describeSharedTotal(winner, '$')).toBe('One bottle to share: $48 in total');
  });
});
