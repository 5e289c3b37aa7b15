import { ratePairings } from '../../functions/src/list_scans/ratePairings';
import { WINES } from '../../test/support/sommelier';
import { createRuleBasedChatService } from './ruleBasedChat';

const chat = createRuleBasedChatService(0);

test('steak fits a bold red better than a sweet white', async () => {
  const entries = [WINES.cabernet, WINES.riesling].map(wine => ({ wine }));
  const [red, white] = entries.map(await ratePairings(chat, 'steak', entries));
  expect(red.pairingFit).toBeGreaterThan(white.pairingFit);
});
