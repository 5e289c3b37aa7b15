import { ARTICLES, formatArticleText, getArticle } from './guide';
import { searchGuide } from './searchGuide';

const findArticleIds = text => searchGuide(text).map(({ article }) => article.id);

test('the guide has at least 120 articles, each with its own id', () => {
  expect(ARTICLES.length).toBeGreaterThanOrEqual(120);
  expect(ARTICLES.filter(article => getArticle(article.id) !== article)).toEqual([]);
});

test('no article has more than 100 words', () => {
  expect(ARTICLES.filter(article => formatArticleText(article).split(/\s+/).length > 100)).toEqual(
    [],
  );
});

test('no article opens with a yes or no, which a negative question would invert', () => {
  const polarArticles = ARTICLES.filter(({ paragraphs }) =>
    /^(?:Yes|No|Not really|Only partly|Up to a point)[.,]/.test(paragraphs[0]),
  );
  expect(polarArticles.map(({ id }) => id)).toEqual([]);
});

test('a match lists the words that its article lacks', () => {
  expect(searchGuide('corked zeppelin')[0].unmatchedWords).toEqual(['zeppelin']);
});

test('the previous question decides between the articles of a follow-up', () => {
  const [{ article }] = searchGuide('how do I open it', 'a bottle of Prosecco');
  expect(article.id).toBe('opening-sparkling');
});

test('each article is among the first two results for its title', () => {
  const missedArticles = ARTICLES.filter(
    ({ id, title }) => !findArticleIds(title).slice(0, 2).includes(id),
  );
  expect(missedArticles.map(({ id }) => id)).toEqual([]);
});

test.each([
  ['a question', 'My wine smells like wet cardboard. Is it bad?', 'corked'],
  ['synonyms', 'can merlot go in the refrigerator', 'chilling-red'],
  ['“flat” as a dwelling', 'where do bottles go in a small flat', 'storing-at-home'],
  ['another number', 'how many bottles for 37 guests', 'party-amounts'],
  ['a typo', 'what is a decantor', 'decanting'],
  ['typos in short words', 'the crok borke', 'broken-cork'],
  ['a question made of stop words', 'how do I know which wine I like', 'finding-your-taste'],
  ['an incomplete word', 'sulf', 'sulfites'],
])('the search understands %s', (_name, text, expectedId) => {
  expect(findArticleIds(text)[0]).toBe(expectedId);
});

test.each(['', '?!', 'qqqzzz', 'constructor'])('%j finds nothing', text => {
  expect(searchGuide(text)).toEqual([]);
});
