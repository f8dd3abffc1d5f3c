import { createCopyName, layoutNameSchema } from './layoutName';

it.each([
  ['only spaces', ' \u3000', false],
  ['30 emoji', '🎴'.repeat(30), true],
  ['31 characters', 'a'.repeat(31), false],
])('validates a name of %s', (_, name, isValid) => {
  expect(layoutNameSchema.safeParse(name).success).toBe(isValid);
});

it('keeps the name of a copy within 30 characters', () => {
  expect(createCopyName('a'.repeat(30), ' copy')).toBe(`${'a'.repeat(25)} copy`);
});
