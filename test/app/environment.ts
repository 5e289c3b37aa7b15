/** A complete and valid `.env`. */
export const ENVIRONMENT = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_PROJECT_ID: 'demo-corklight',
  FIREBASE_APP_ID: 'app-id',
  FUNCTIONS_URL: 'https://functions.corklight.example',
  SUPPORT_EMAIL: 'support@corklight.example',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_IOS_URL_SCHEME: 'com.googleusercontent.apps.1-ios',
};
