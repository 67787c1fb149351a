/** Accepted only by `npm run dev:server`, and never written to its database. */
export const TEST_ACCESS_KEY = 'tanafuda-test-key';
