/** The card number that selects each behavior in the fake card form. Other valid numbers succeed. */
export const TEST_CARD_NUMBERS = {
  succeed: '2200 0000 0000 0004',
  decline: '2200 0000 0000 0012',
  pending: '2200 0000 0000 0020',
  hang: '2200 0000 0000 0038',
  timeout_after_payout: '2200 0000 0000 0046',
};

export type FakeCardBehavior = keyof typeof TEST_CARD_NUMBERS;

export const FAKE_CARD_BEHAVIORS = Object.keys(TEST_CARD_NUMBERS) as FakeCardBehavior[];

export function createFakeCardToken(behavior: FakeCardBehavior, userId: string): string {
  return `fake:${behavior}:${userId}`;
}
