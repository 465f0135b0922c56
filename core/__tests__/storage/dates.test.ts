import { hasPremium } from '@meal-prep/core/premium/gate';
import { MAX_REMINDERS, wantedReminders } from '@meal-prep/core/storage/reminders';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

const DAY = 86_400_000;

test.each([
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Asia/Kolkata',
  'Pacific/Auckland',
])('use-by dates are calendar days in %s', (TZ) => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'zoneCases.ts')],
    { env: { ...process.env, TZ } }
  );
  expect(JSON.parse(String(output))).toEqual({
    fridge: '01-13 23:59',
    acrossClockChange: '03-15 23:59',
    reminders: ['03-14 09:00', '03-15 09:00'],
    laterReminders: ['01-13 09:00'],
    frozenNextDay: '02-09 23:59',
    frozenTooLate: 'expired',
    thawed: '01-27 23:59',
    thawedLate: '02-09 23:59',
    frozenAgain: '02-09 23:59',
    thawedAgain: '01-29 23:59',
    unfreezable: 'unfreezable',
    states: ['ok', 'soon', 'soon', 'expired'],
  });
});

test('100 dishes get only the nearest reminders', () => {
  const dishes = Array.from({ length: 100 }, (_, n) => ({
    id: 99 - n,
    state: 'stored',
    expiresAt: new Date((110 - 1 - n) * DAY).toISOString(),
  }));
  const reminders = wantedReminders(dishes, 9, 0);
  expect(reminders).toHaveLength(MAX_REMINDERS);
  expect(Math.max(...reminders.map(({ subjectId }) => subjectId))).toBeLessThanOrEqual(
    MAX_REMINDERS / 2
  );
});

test('a cached premium lasts seven days past its end, and a found lapse not at all', () => {
  const premiumUntil = new Date(0).toISOString();
  expect(hasPremium({ premium: true, premiumUntil }, 7 * DAY)).toBe(true);
  expect(hasPremium({ premium: true, premiumUntil }, 7 * DAY + 1)).toBe(false);
  expect(hasPremium({ premium: false, premiumUntil }, DAY)).toBe(false);
});
