import { createLabelPass } from '../../../../test/support/labelPasses';
import { matchPasses } from './recognizeLabel';
import { selectBestReadings } from './selectBestReadings';

function selectTexts(readings) {
  const lines = readings.flatMap(
    ([text, confidence]) => createLabelPass([{ text, confidence }]).lines,
  );
  return selectBestReadings(lines).map(line => line.text);
}

test('prefers the majority reading to a more confident one', () => {
  const readings = [
    ['QARDE', 0.9],
    ['GARDE', 0.8],
    ['GARDE', 0.8],
  ];
  expect(selectTexts(readings)).toEqual(['GARDE']);
});

test('keeps a letter that two of five readings have', () => {
  const texts = ['de y', 'de y', 'de yf', 'de By', 'de By'];
  expect(selectTexts(texts.map(text => [text, 0.8]))).toEqual(['de By']);
});

test('drops a letter that one of five readings has', () => {
  const texts = ['JHaute', 'Haute', 'Haute', 'Haute', 'Haute'];
  expect(selectTexts(texts.map(text => [text, 0.8]))).toEqual(['Haute']);
});

test('prefers the reading of a doubtful line that spells a region', async () => {
  const readings = [
    { text: 'Vxlmnay', confidence: 0.85 },
    { text: 'Volnay', confidence: 0.7 },
  ];
  async function* readPasses() {
    yield {
      ...createLabelPass([]),
      lines: readings.flatMap(reading => createLabelPass([reading]).lines),
    };
  }
  expect((await matchPasses(readPasses(), [])).reading.region).toBe('Volnay');
});
