import { CARDS } from '../cards/deck';
import { cycleVoicing, getFlickDirection, PAD_KEYS } from './kanaPad';

it("can type every kana of every card's kimariji", () => {
  const flickKana = PAD_KEYS.filter(key => typeof key === 'object').flatMap(key =>
    Object.values(key),
  );
  const typableKana = [...flickKana, ...flickKana.map(cycleVoicing)];
  const requiredKana = CARDS.flatMap(card => [...card.kimariji, ...card.kimarijiReading]);

  expect(typableKana).toEqual(expect.arrayContaining(requiredKana));
});

it.each([
  [5, -5, 'center'],
  [-30, 10, 'left'],
  [10, -30, 'up'],
  [30, 0, 'right'],
  [0, 30, 'down'],
])('reads an offset of (%i, %i) as %s', (offsetX, offsetY, expectedDirection) => {
  expect(getFlickDirection(offsetX, offsetY)).toBe(expectedDirection);
});

it.each([
  ['なか', 'なが'],
  ['が', 'か'],
  ['ば', 'ぱ'],
  ['ぱ', 'は'],
  ['あ', 'あ'],
  ['', ''],
])('cycles the voicing of "%s" to "%s"', (text, expected) => {
  expect(cycleVoicing(text)).toBe(expected);
});
