import { capProUntil, DEFAULT_ENTITLEMENT, grantAdReward, isProActive } from './entitlement';

const NOW_MS = Date.parse('2027-01-12T10:00:00.000Z');

const buildReward = (proUntil) => ({ proUntil, purchasedPro: false });

test.each([
  ['inactive by default', DEFAULT_ENTITLEMENT, false],
  ['active 1 ms before proUntil', buildReward('2027-01-12T10:00:00.001Z'), true],
  ['inactive at proUntil', buildReward('2027-01-12T10:00:00.000Z'), false],
  [
    'active after proUntil when purchased',
    { proUntil: '2020-01-01T00:00:00.000Z', purchasedPro: true },
    true,
  ],
])('pro is %s', (_condition, entitlement, expectedIsActive) => {
  expect(isProActive(entitlement, NOW_MS)).toBe(expectedIsActive);
});

test('a reward lasts 24 hours from now, without adding the remaining time', () => {
  expect(grantAdReward(buildReward('2027-01-12T20:00:00.000Z'), NOW_MS).proUntil).toBe(
    '2027-01-13T10:00:00.000Z',
  );
});

test('proUntil is capped at 24 hours after a clock that went backwards', () => {
  expect(capProUntil(buildReward('2027-02-01T00:00:00.000Z'), NOW_MS).proUntil).toBe(
    '2027-01-13T10:00:00.000Z',
  );
});

test('an entitlement within the cap keeps its identity, so that nothing is written', () => {
  const entitlement = buildReward('2027-01-13T10:00:00.000Z');

  expect(capProUntil(entitlement, NOW_MS)).toBe(entitlement);
});
