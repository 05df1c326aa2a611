export { RootLayout as default } from '../src/navigation/RootLayout';

// The workspace holds the editor page, so it stays mounted under every other route.
export const unstable_settings = { anchor: 'index' };
