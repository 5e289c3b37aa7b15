import { expect, type Page } from '@playwright/test';
import { readLatestCode } from '../../support/inbox';
import { createEmailAddress } from '../../support/members';
import { pickFiles } from './device';

const BOLD_RED_ANSWERS = [0, 3, 0, 2, 2, 0, 0, 3];

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function answerQuiz(page: Page, budgetLabel = 'No set budget'): Promise<void> {
  for (const optionIndex of BOLD_RED_ANSWERS) {
    await page.getByRole('radio').nth(optionIndex).click();
    await getButton(page, 'Next').click();
  }
  await page.getByRole('radio', { name: `${budgetLabel}.` }).click();
  await getButton(page, 'See my result').click();
  await expect(getHeading(page, 'Your palate')).toBeVisible();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
}

export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
}

export async function completeNewMemberForm(page: Page): Promise<void> {
  await page.getByLabel('Public name').fill('New member');
  await page.getByRole('checkbox', { name: 'legal drinking age' }).click();
  await getButton(page, 'Create my account').click();
}

/** Completes the open Sign up screen with a new address. */
export async function signUp(page: Page): Promise<void> {
  await signInByEmail(page, createEmailAddress());
  await completeNewMemberForm(page);
}

export async function pickPhotos(page: Page, ...buffers: Buffer[]): Promise<void> {
  const files = buffers.map(buffer => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await pickFiles(page, getButton(page, 'Pick from photos'), files);
}
