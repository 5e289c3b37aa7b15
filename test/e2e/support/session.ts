import type { Page } from '@playwright/test';
import { appSettings } from '../../support/environment';
import type { Session } from '../../support/members';

const SESSION_KEY = `firebase:authUser:${appSettings.firebase.apiKey}:[DEFAULT]`;

/** Stores the session of `member` as an earlier sign-in would have, then opens the app at `path`. */
export async function signIn(page: Page, member: Session, path = '/'): Promise<void> {
  const initScript = await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, value),
    {
      key: SESSION_KEY,
      value: member.serializedUser,
    },
  );
  await page.goto(path);
  await initScript.dispose();
  // The app shows the guest UI until the account store holds the user document.
  await page.waitForFunction(uid => localStorage.getItem('account')?.includes(uid), member.uid);
}
