import { describe, expect, test } from 'vitest';
import { getDateInZone, getUtcOffsetMin, timeZoneSchema } from './timeZone';

describe('getDateInZone', () => {
  test.each([
    ['Asia/Seoul', '2027-03-09T15:00:00Z'],
    ['Asia/Kathmandu', '2027-03-09T18:15:00Z'],
    ['Pacific/Kiritimati', '2027-03-09T10:00:00Z'],
    ['Pacific/Pago_Pago', '2027-03-10T11:00:00Z'],
  ])('changes exactly at midnight in %s', (timeZone, midnight) => {
    expect(getDateInZone(new Date(Date.parse(midnight) - 1), timeZone)).toBe('2027-03-09');
    expect(getDateInZone(new Date(midnight), timeZone)).toBe('2027-03-10');
  });
});

describe('getUtcOffsetMin', () => {
  test('follows the start of daylight saving time within a day', () => {
    expect(getUtcOffsetMin('America/Los_Angeles', '2027-03-14', '01:30')).toBe(-480);
    expect(getUtcOffsetMin('America/Los_Angeles', '2027-03-14', '03:30')).toBe(-420);
  });

  test('uses noon for an unknown time', () => {
    expect(getUtcOffsetMin('America/Los_Angeles', '2027-03-14', null)).toBe(-420);
  });
});

describe('timeZoneSchema', () => {
  test.each(['Asia/Atlantis', '+09:00', '', 'Asia/Seoul\0'])('rejects %j', (name) => {
    expect(timeZoneSchema.safeParse(name).success).toBe(false);
  });
});
