/** Where the functions are deployed, and where the app calls them. See docs/release.md. */
export const FUNCTIONS_REGION = 'us-central1';
