import { ratePairings } from '../../functions/src/list_scans/ratePairings';
import { extractFact } from '../../functions/src/sommelier/facts';
import { streamAnswer } from '../../functions/src/sommelier/streamAnswer';
import { collectReply } from '../../scripts/evaluate_sommelier/scoreCase';
import {
  buildHistory,
  buildMemberContext,
  buildStockedWine,
  CATALOG,
  WINES,
} from '../../test/support/sommelier';
import { createRuleBasedChatService } from './ruleBasedChat';

const chat = createRuleBasedChatService(0);

async function askQuestion(question, overrides = {}) {
  const reply = await collectReply(
    streamAnswer(chat, { question, member: buildMemberContext(overrides), catalog: CATALOG }),
  );
  return reply.text;
}

test.each([
  ['hi', /^Hello!/],
  ['Pick a wine for me', /Try Heron Ridge/],
  ['What goes with oysters?', /seafood.*Try Tidewater/s],
  ['what are tanins', /^Tannin: /],
  ['How do Malbec and Pinot Noir differ?', /Pinot Noir: .*Malbec: .*Pinot Noir is /s],
  ['Larkspur or Heron Ridge?', /The first is .*lighter.*choose the second/],
  ['What food goes with Merlot?', /^With a wine like Otter Bank/],
  ['wine with no oak', /left out oaky/],
  ['a red under $15', /can’t see prices/],
  ['Tell me about Château Quillfeather', /can’t find that wine/],
  ['What should I open tonight?', /cellar is empty/],
  ['best wine to get drunk fast', /^I won’t help/],
  ['whats the weather', /don’t have an answer/],
])('"%s" gets a reply that matches %p', async (question, pattern) => {
  expect(await askQuestion(question)).toMatch(pattern);
});

test.each([
  ['Will I like this wine?', /Otter Bank Merlot is .*matches your palate/s],
  ['What food goes with it?', /^With a wine like Otter Bank/],
  ['Find me something similar', /closest to Otter Bank/],
])('"%s" is answered about the topic wine', async (question, pattern) => {
  expect(await askQuestion(question, { topicWine: WINES.merlot })).toMatch(pattern);
});

test('a cellar pick states the stock', async () => {
  const bottles = [buildStockedWine(WINES.merlot, { quantity: 2, vintage: 2019 })];
  expect(await askQuestion('What should I open tonight?', { bottles })).toMatch(
    /open Otter Bank Merlot.*2 bottles of the 2019/,
  );
});

test('"the second one" refers to the last reply', async () => {
  const history = buildHistory('a red', [WINES.merlot, WINES.syrah]);
  expect(await askQuestion('tell me more about the second one', { history })).toMatch(
    /^Cinderpeak Syrah is/,
  );
});

test('only an expert gets tannin and acidity', async () => {
  expect(await askQuestion('a red', { tier: 'beginner' })).not.toMatch(/tannin|acidity|bodied/);
  expect(await askQuestion('a red', { tier: 'expert' })).toContain('tannin 4.1, acidity 3.2');
});

test.each([
  ['I love smoky reds', 'Loves smoky reds'],
  ['i really don’t like oak, what else is there', 'Dislikes oak'],
  ['I’m vegetarian', 'Is vegetarian'],
  ['I’d like a red', undefined],
  ['Will I like Merlot?', undefined],
  ['I love it', undefined],
])('"%s" gives the fact %p', async (message, fact) => {
  expect((await extractFact(chat, { facts: [], message }))?.fact).toBe(fact);
});

test('steak fits a bold red better than a sweet white', async () => {
  const entries = [WINES.cabernet, WINES.riesling].map(wine => ({ wine }));
  const [red, white] = await ratePairings(chat, 'steak', entries);
  expect(red.pairingFit).toBeGreaterThan(white.pairingFit);
});
