import { buildMatch } from '../../../test/builders';
import {
  createFormValues,
  createMatchFormSchema,
  createNewMatchContent,
  getRecentOpponents,
  type MatchFormValues,
} from './matchForm';

function parseForm(overrides: Partial<MatchFormValues>) {
  return createMatchFormSchema('2027-01-09').safeParse({
    ...createFormValues(buildMatch()),
    ...overrides,
  });
}

it('accepts full-width digits and surrounding spaces', () => {
  expect(parseForm({ cardDiff: '\u3000１２ ', opponent: ' Sato ' }).data).toMatchObject({
    cardDiff: 12,
    opponent: 'Sato',
  });
});

it('accepts every field at its limit', () => {
  expect(
    parseForm({
      opponent: '🎴'.repeat(40),
      event: 'a'.repeat(60),
      notes: 'a'.repeat(1000),
      cardDiff: '25',
      fouls: '99',
    }).success,
  ).toBe(true);
});

it.each([
  ['date', '2027-01-10'],
  ['opponent', 'a'.repeat(41)],
  ['event', 'a'.repeat(61)],
  ['notes', 'a'.repeat(1001)],
  ['round', '0'],
  ['cardDiff', '26'],
  ['cardDiff', ''],
  ['cardDiff', '1e1'],
  ['fouls', '100'],
  ['fouls', '-1'],
])('rejects an invalid %s (case %#)', (fieldName, value) => {
  expect(parseForm({ [fieldName]: value }).error?.issues).toMatchObject([{ path: [fieldName] }]);
});

it('rejects a card that is both taken and lost', () => {
  expect(parseForm({ takenIds: [1, 2], lostIds: [2] }).error?.issues).toMatchObject([
    { path: ['lostIds'] },
  ]);
});

it("prefills the day's last event and its next round", () => {
  expect(createNewMatchContent('2027-01-09', [buildMatch({ round: 2 })])).toMatchObject({
    event: 'New Year Cup',
    round: 3,
  });
});

it("does not prefill yesterday's event", () => {
  expect(createNewMatchContent('2027-01-10', [buildMatch({ round: 2 })])).toMatchObject({
    event: '',
    round: 1,
  });
});

it('offers each named opponent once', () => {
  const matches = ['Sato', '', 'sato', 'Mori'].map(opponent => buildMatch({ opponent }));

  expect(getRecentOpponents(matches)).toEqual(['Sato', 'Mori']);
});
