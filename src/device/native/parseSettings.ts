import { z } from 'zod';
import type { AppSettings } from '../../settings';
import type { GoogleClientIds } from './googleSignIn';

const requiredText = z.string('is not set').trim().min(1, { error: 'is not set', abort: true });

const environmentSchema = z
  .object({
    FIREBASE_API_KEY: requiredText,
    FIREBASE_PROJECT_ID: requiredText,
    FIREBASE_APP_ID: requiredText,
    FUNCTIONS_URL: requiredText.regex(/^https:\/\/\S+$/, 'is not an https URL'),
    SUPPORT_EMAIL: requiredText.pipe(z.email('is not an e-mail address')),
    GOOGLE_WEB_CLIENT_ID: requiredText,
    GOOGLE_IOS_CLIENT_ID: requiredText,
    GOOGLE_IOS_URL_SCHEME: requiredText,
  })
  // On a mismatch, Google's iOS SDK would raise an exception only when a user taps the button.
  .refine(
    values =>
      values.GOOGLE_IOS_URL_SCHEME === values.GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.'),
    { path: ['GOOGLE_IOS_URL_SCHEME'], error: 'is not the reverse of GOOGLE_IOS_CLIENT_ID' },
  );

/** Validates the values of `.env`. Throws an error that names each missing or invalid setting. */
export function parseSettings(environment: Record<string, string | undefined>): {
  appSettings: AppSettings;
  googleClientIds: GoogleClientIds;
} {
  const { data: values, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid .env: ${problems.join('; ')}. See .env.example, then rebuild.`);
  }
  return {
    appSettings: {
      firebase: {
        apiKey: values.FIREBASE_API_KEY,
        projectId: values.FIREBASE_PROJECT_ID,
        appId: values.FIREBASE_APP_ID,
      },
      functionsUrl: values.FUNCTIONS_URL.replace(/\/+$/, ''),
      authApiUrl: 'https://identitytoolkit.googleapis.com',
      supportEmail: values.SUPPORT_EMAIL,
    },
    googleClientIds: {
      webClientId: values.GOOGLE_WEB_CLIENT_ID,
      iosClientId: values.GOOGLE_IOS_CLIENT_ID,
    },
  };
}
