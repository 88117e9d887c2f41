import fc from 'fast-check';
import {afterEach, expect, test, vi} from 'vitest';
import {
  addDays,
  freeSlots,
  isTimezone,
  MINUTE_MS,
  startOfDay,
  toInstant,
  toWallTime,
} from '@ninefold/core';

afterEach(() => vi.unstubAllEnvs());

test.each([
  [
    'America/Los_Angeles',
    'Asia/Kathmandu',
    '2027-02-01',
    '08:00',
    '2027-02-01T02:15:00.000Z',
  ],
  [
    'UTC',
    'America/New_York',
    '2027-03-15',
    '09:00',
    '2027-03-15T13:00:00.000Z',
  ],
  [
    'UTC',
    'America/New_York',
    '2027-11-07',
    '01:30',
    '2027-11-07T05:30:00.000Z',
  ],
  ['UTC', 'Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  [
    'UTC',
    'America/Los_Angeles',
    '2027-01-10',
    '23:30',
    '2027-01-11T07:30:00.000Z',
  ],
  [
    'America/New_York',
    'Asia/Tokyo',
    '2027-03-14',
    '02:30',
    '2027-03-13T17:30:00.000Z',
  ],
  ['UTC', 'Europe/Kyiv', '2027-01-10', '00:00', '2027-01-09T22:00:00.000Z'],
])(
  'on a device in %s, %s at %s %s is %s',
  (device, zone, day, time, instant) => {
    vi.stubEnv('TZ', device);
    expect(toInstant({day, time}, zone)).toBe(instant);
    expect(toWallTime(instant, zone)).toEqual({day, time});
  },
);

test('a time that daylight saving skips, or that is no date, has no instant', () => {
  expect(
    toInstant({day: '2027-03-14', time: '02:30'}, 'America/New_York'),
  ).toBeNull();
  expect(
    toInstant({day: '2027-10-03', time: '02:15'}, 'Australia/Lord_Howe'),
  ).toBeNull();
  expect(toInstant({day: '2027-02-30', time: '10:00'}, 'UTC')).toBeNull();
});

test('any wall time that a clock shows leads back to its first instant', () => {
  const minuteOf2027 = fc
    .integer({min: 0, max: 365 * 24 * 60})
    .map(n => Date.UTC(2027, 0) + n * MINUTE_MS);
  fc.assert(
    fc.property(
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      minuteOf2027,
      (zone, at) => {
        const wall = toWallTime(at, zone);
        const instant = toInstant(wall, zone)!;
        expect(toWallTime(instant, zone)).toEqual(wall);
        expect(Date.parse(instant)).toBeLessThanOrEqual(at);
      },
    ),
    {seed: 9, numRuns: 500},
  );
});

test('a day whose midnight is skipped starts at one', () => {
  expect(startOfDay('2027-03-14', 'America/Havana')).toBe(
    '2027-03-14T05:00:00.000Z',
  );
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('timezones are known by name', () => {
  expect(['Asia/Kolkata', 'UTC', 'Lisbon', ''].map(isTimezone)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('free slots skip taken days, a time that is too near, and one that does not exist', () => {
  const workspace = {timezone: 'America/New_York', defaultPostingTime: '02:30'};
  const posts = [
    {status: 'scheduled', scheduledAt: '2027-03-14T03:00:00.000Z'},
    {status: 'skipped', scheduledAt: '2027-03-15T15:00:00.000Z'},
    {status: 'draft', scheduledAt: null},
  ] as const;
  expect(
    freeSlots([...posts], workspace, 2, Date.parse('2027-03-12T07:27:00Z')),
  ).toEqual(['2027-03-15T06:30:00.000Z', '2027-03-16T06:30:00.000Z']);
});
