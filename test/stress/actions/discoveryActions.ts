import { randomUUID } from 'node:crypto';
import { pickTaste } from '@corklight/core/taste';
import noop from 'lodash/noop';
import { claimTokens } from './rewardActions';
import type { Session } from './session';

const SEARCH_TEXTS = ['', 'malbec', 'chateau', 'cabernet sauvingon', 'heron rid', 'rioja reserva'];
const QUESTIONS = ['I love smoky reds', 'What goes with salmon?', 'What should I open tonight?'];

export async function browseCatalog({ client, log, random, wines }: Session) {
  const palate = { wineType: 'bold_red', ...pickTaste(random.drawElement(wines)) };
  const taste = { palate, budgetUsd: null, opinions: [] };
  const text = random.drawElement(SEARCH_TEXTS);
  await log.sendWithRetry('getDiscoverFeed', () => client.fetchDiscoverFeed(taste));
  await log.sendWithRetry('searchCatalog', () => client.searchCatalog(text, {}, null));
}

export async function requestAdvice({ client, log, writes, random, wines, userId }: Session) {
  const budgetUsd = random.drawElement([15, 25]);
  const taste = { palate: null, budgetUsd, opinions: [] };
  const wineId = random.drawElement(wines).id;
  await log.sendWithRetry('write preferences', () => client.saveBudget(userId, budgetUsd));
  writes.recordWrite(`preferences/${userId}`, { userId, budgetUsd });
  await log.sendWithRetry('getDinnerWines', () => client.fetchDinnerWines(taste, 'steak'));
  await log.sendWithRetry('getSimilarWines', () => client.fetchSimilarWines({ wineId }));
  await log.sendWithRetry('listOwnReviews', client.fetchOwnReviews);
}

export async function saveFavorite({ client, log, writes, random, wines, userId }: Session) {
  const wineId = random.drawElement(wines).id;
  await log.sendWithRetry('write favorites', () => client.saveFavorite(userId, wineId, true));
  writes.recordWrite(`favorites/${userId}_${wineId}`, { userId, wineId });
}

export async function scanBarcode(session: Session) {
  const { client, log, random, wines } = session;
  const wine = random.drawElement(wines);
  const scan = await log.sendWithRetry('lookUpBarcode', () => client.lookUpBarcode(wine.barcode));
  claimTokens(session, { kind: 'scan', refId: scan.scanId, wineId: wine.id });
}

export async function scanLabel(session: Session) {
  const { client, log, labelImage } = session;
  const scan = await log.sendWithRetry('recognizeLabel', () => client.recognizeLabel(labelImage));
  claimTokens(session, { kind: 'scan', refId: scan.scanId, wineId: scan.wineIds[0] });
}

export async function scanWineList({ client, log, writes, listImage, userId }: Session) {
  const parseList = () => client.parseWineList([listImage], 'steak', noop);
  const { id } = await log.sendWithRetry('parseWineList', parseList);
  const meal = 'oysters';
  await log.sendWithRetry('setListMeal', () => client.setListMeal(id, meal));
  writes.recordWrite(`listScans/${id}`, { userId, meal, status: 'done' });
}

export async function askSommelier({ client, log, writes, random, userId }: Session) {
  const request = {
    text: random.drawElement(QUESTIONS),
    questionId: randomUUID(),
    attemptId: randomUUID(),
  };
  const sendQuestion = () => client.askSommelier(request, noop, new AbortController().signal);
  const { question, reply } = await log.sendWithRetry('sommelierChat', sendQuestion);
  writes.recordWrite(`chatMessages/${question.id}`, { userId, text: request.text });
  writes.recordWrite(`chatMessages/${reply.id}`, { userId, text: reply.text });
}
