import { execFileSync } from 'node:child_process';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../fixtures/print-date-results.ts');
const NEW_YEAR_IN_TOKYO = '2027-01-01T00:30:00+09:00';

// Jest cannot change the time zone of its own process.
function parseInTimeZone(timeZone: string, text: string): unknown {
  const nodeArguments = ['--import', 'tsx', '--no-warnings', SCRIPT_PATH, NEW_YEAR_IN_TOKYO, text];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, { env: { ...process.env, TZ: timeZone } }).toString(),
  );
}

test.each(['Asia/Tokyo', 'America/Los_Angeles'])('a date does not shift in %s', (timeZone) => {
  expect(parseInTimeZone(timeZone, '2019-01-01')).toEqual({
    date: '2019-01-01',
    reading: '2019年1月1日（火）平成31年',
  });
});

test('the local date is accepted while the UTC date is still the day before', () => {
  expect(parseInTimeZone('Asia/Tokyo', '2027-01-01')).toMatchObject({ date: '2027-01-01' });
});

test('the day after the local date is refused', () => {
  expect(parseInTimeZone('Asia/Tokyo', '2027-01-02')).toMatchObject({ refusal: { cause: 'future' } });
});
