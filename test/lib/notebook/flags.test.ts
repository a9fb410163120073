import fc from 'fast-check';
import { createBlankRecord, describeFlags, getShrineState, setFlags } from '@/lib/notebook/flags';
import { FLAGS, type Flags, type ShrineRecord } from '@/lib/notebook/rows';

const NOW_MS = Date.parse('2027-01-11T00:00:00.000Z');

function applyActions(...actions: Partial<Flags>[]) {
  return actions.reduce<ShrineRecord>(
    (record, action) => setFlags(record, action, NOW_MS),
    createBlankRecord('izumo-izumo'),
  );
}

test('turning seal on sets visited', () => {
  expect(applyActions({ seal: true })).toMatchObject({ seal: true, visited: true });
});

test('turning visited off clears seal', () => {
  expect(applyActions({ seal: true }, { visited: false })).toMatchObject({ seal: false, visited: false });
});

test('turning seal off keeps visited', () => {
  expect(applyActions({ seal: true }, { seal: false }).visited).toBe(true);
});

test.each(['visited', 'seal'])('the first %s clears wanted', (flag) => {
  expect(applyActions({ wanted: true }, { [flag]: true }).wanted).toBe(false);
});

test('wanted survives a seal on a shrine that is already visited', () => {
  expect(applyActions({ visited: true }, { wanted: true }, { seal: true }).wanted).toBe(true);
});

test('an action timestamps only the flags that it writes', () => {
  expect(applyActions({ wanted: true }).flagUpdatedAt).toEqual({
    visited: null,
    seal: null,
    wanted: '2027-01-11T00:00:00.000Z',
  });
});

test('updatedAt increases when the clock is behind the previous edit', () => {
  const record = setFlags(applyActions({ wanted: true }), { wanted: false }, NOW_MS - 60_000);

  expect(record.updatedAt).toBe('2027-01-11T00:00:00.001Z');
});

test('no sequence of toggles leaves a seal without a visit', () => {
  const toggle = fc.tuple(fc.constantFrom(...FLAGS), fc.boolean()).map(([flag, value]) => ({ [flag]: value }));

  fc.assert(
    fc.property(fc.array(toggle), (actions) => {
      expect(applyActions(...actions)).not.toMatchObject({ seal: true, visited: false });
    }),
    { seed: 1 },
  );
});

test.each([
  ['unmarked', []],
  ['wanted', [{ wanted: true }]],
  ['visited', [{ visited: true }, { wanted: true }]],
  ['seal', [{ seal: true }]],
])('the state is %s after %j', (expected, actions) => {
  expect(getShrineState(applyActions(...actions))).toBe(expected);
});

test('a shrine without a record is described as 未参拝', () => {
  expect(describeFlags(undefined)).toBe('未参拝');
});
