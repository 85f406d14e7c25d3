/** Exists only in the Auth emulator of `npm run dev`. */
export const DEMO_ACCOUNT = { email: 'demo@example.org', password: 'birding-demo' };
