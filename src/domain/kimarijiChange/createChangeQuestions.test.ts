import { createChangeQuestions } from './createChangeQuestions';

// A constant random source keeps the canonical order: ちは (17), ちぎりき (42), ちぎりお (75).
const questions = createChangeQuestions(['chi'], () => 0);

it('asks about an unread card after each poem but the last', () => {
  expect(questions).toMatchObject([
    { readCard: { id: 17 }, card: { id: 42 } },
    { readCard: { id: 42 }, card: { id: 75 } },
  ]);
});

it('shortens the kimariji as its conflicting cards are read', () => {
  expect(questions).toMatchObject([
    { currentKimariji: 'ちぎりき', conflictingCards: [{ id: 75 }] },
    { currentKimariji: 'ち', conflictingCards: [] },
  ]);
});
