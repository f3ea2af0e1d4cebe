import { createRepeatFilter } from './createRepeatFilter';

// Each character is a frame, and a dot is a frame without a code.
it.each([
  ['a code that stays in view once', 'AAAAAAAAAAAA', 'A'],
  ['a code once across blurred frames', 'A..A...A..A', 'A'],
  ['a code again after it left the view', 'A.......A', 'AA'],
  ['another code at once', 'AB', 'AB'],
  ['each of two codes in view once', 'ABABABABAB', 'AB'],
])('passes %s', (_description, frames, expectedCodes) => {
  const filterRepeat = createRepeatFilter();

  const codes = [...frames].map(frame => filterRepeat(frame === '.' ? undefined : frame));

  expect(codes.join('')).toBe(expectedCodes);
});
