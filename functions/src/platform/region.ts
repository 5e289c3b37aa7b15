/** Part of every callable's URL, so the app's FUNCTIONS_URL setting must name the same region. */
export const FUNCTIONS_REGION = 'us-central1';
