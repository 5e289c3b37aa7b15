import sharp from 'sharp';
import { createMember } from '../support/members';
import { CRISP_WHITE_PALATE } from '../support/palates';
import { renderWineList } from '../support/renderWineList';
import { renderRestaurantList, UNKNOWN_WINE_COUNT } from '../support/restaurantList';
import { expectAccessible } from './support/accessibility';
import { denyCamera } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, pickPhotos } from './support/flows';
import { signIn } from './support/session';

// The list is virtualized; this height renders the order and all 12 entries at once.
test.use({ viewport: { width: 390, height: 3800 } });

async function submitList(page, photos, palate = CRISP_WHITE_PALATE) {
  await denyCamera(page);
  await signIn(page, await createMember({ palate }), '/scan');
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await page.getByRole('radio', { name: 'Wine list' }).click();
  await pickPhotos(page, ...photos);
  await expect(page.getByText(`${photos.length} list page`)).toBeVisible();
  await getButton(page, 'Next').click();
  await getButton(page, 'Rank this list').click();
}

function getEntries(page) {
  return getButton(page, /% match|unmatched/);
}

// A virtualized list positions its rows absolutely, so DOM order is not display order.
function readEntryLabels(page) {
  return getEntries(page).evaluateAll(elements =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map(element => element.ariaLabel),
  );
}

const getScores = labels =>
  labels.flatMap(label => label.match(/(\d+)% match/)?.[1] ?? []).map(Number);
const getTitles = labels => labels.map(label => label.split(' · ')[0]);

test('acceptance 5: a 12-item list is ranked, unmatched last, and “steak” changes the order', async ({
  page,
}) => {
  await submitList(page, [await renderRestaurantList()]);
  await expect(getEntries(page)).toHaveCount(12);
  const labels = await readEntryLabels(page);
  const scores = getScores(labels);
  expect(scores).toHaveLength(12 - UNKNOWN_WINE_COUNT);
  expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  expect(labels.findIndex(label => label.includes('unmatched'))).toBe(scores.length);
  await expect(getButton(page, / · top score · /)).toHaveCount(5);
  await expect(getButton(page, /^Order this · .* · White · /)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Add your meal/).click();
  await page.getByLabel('What are you eating?').fill('steak');
  await getButton(page, 'Re-rank the list').click();
  await expect(getButton(page, /^steak, Ranked for this meal/)).toBeVisible();

  await expect
    .poll(async () => getTitles(await readEntryLabels(page)))
    .not.toEqual(getTitles(labels));
});

test('a budget by the glass leaves only the glasses within it', async ({ page }) => {
  await submitList(page, [await renderRestaurantList()]);
  await page.getByRole('checkbox', { name: 'By the glass' }).click();
  await getButton(page, 'Budget').click();
  await page.getByLabel('Or your own amount').fill('9');
  await getButton(page, 'Set budget').click();
  await expect
    .poll(async () => getTitles(await readEntryLabels(page)))
    .toEqual(['Ecco Domani Pinot Grigio', 'Yellow Tail Shiraz']);
});

test('a corrected entry is still corrected when the list is reopened', async ({ page }) => {
  await submitList(page, [await renderRestaurantList()]);
  await getButton(page, /^Zorvath/).click();
  await expectAccessible(page);
  await getButton(page, 'Find it in the catalog').click();
  await page.getByRole('textbox').fill('mouton cadet blanc');
  await getButton(page, /^Mouton Cadet Bordeaux Blanc/).click();
  await expect(getEntries(page)).toHaveCount(12);

  await page.goto('/lists');
  await getButton(page, /12 wines/).click();
  await expect(getButton(page, /^Mouton Cadet Bordeaux Blanc/)).toBeVisible();
});

test('a member with no palate is offered the quiz', async ({ page }) => {
  await submitList(page, [await renderRestaurantList()], null);
  await expect(getButton(page, /^Take the quiz, This list isn’t ranked/)).toBeVisible();
});

test('a page with no wines asks for a retake and keeps the photo', async ({ page }) => {
  const items = ['Tomato soup', 'Grilled chicken', 'Apple pie'].map(name => ({
    name,
    prices: ['12'],
  }));
  await submitList(page, [await renderWineList([{ heading: 'Lunch', items }])]);
  await expect(page.getByRole('alert')).toHaveText(
    "Couldn't read a wine list — retake in better light.",
  );
  await expect(getButton(page, 'Remove page 1')).toBeVisible();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await expectAccessible(page);
});

test('a blurred second page is reported, and a retake adds its wines', async ({ page }) => {
  const items = ['Chianti Classico', 'Rioja Reserva', 'Barossa Shiraz'].map(name => ({
    name,
    prices: ['45'],
  }));
  const secondPage = await renderWineList([{ heading: 'Red wines', items }]);
  await submitList(page, [
    await renderRestaurantList(),
    await sharp(secondPage).blur(12).toBuffer(),
  ]);
  await expect(page.getByText("Page 2 couldn't be read")).toBeVisible();

  await pickPhotos(page, secondPage);
  await expect(page.getByText('15 wines on this list')).toBeVisible();
  await expect(getButton(page, 'Retake page 2')).toBeHidden();
});

test('a list that finishes after Back opens from a toast', async ({ page }) => {
  const heldRoutes = [];
  await page.route('**/parseWineList', route => heldRoutes.push(route));
  await submitList(page, [await renderRestaurantList()]);
  await getButton(page, 'Back').click();
  await expect(page.getByText('Reading your list…')).toBeVisible();
  await expect.poll(() => heldRoutes.length).toBe(1);
  await heldRoutes[0].continue();

  await getButton(page, 'Open').click();
  await expect(getButton(page, /^Order this/)).toBeVisible();
});
