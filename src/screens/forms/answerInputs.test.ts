import { convertToAnswers, restoreInputs, validateInput } from './answerInputs';

const NUMBER_FIELD = { key: 'reading', label: 'Reading', type: 'number', required: true };

it.each([
  ['0', 0],
  ['-18,5', -18.5],
  ['0.000001', 0.000001],
  ['999999999999999', 999999999999999],
])('accepts the number %s', (text, expectedValue) => {
  const { values } = convertToAnswers({ version: { fields: [NUMBER_FIELD] }, inputs: [text] });

  expect(validateInput(NUMBER_FIELD, text)).toBe(true);
  expect(values).toEqual({ reading: expectedValue });
});

it.each([
  ['ten', 'Enter a number'],
  ['0.1234567', 'Use at most 6 decimals'],
  ['123456789012345.6', 'Use at most 15 digits'],
])('rejects the number %s', (text, expectedMessage) => {
  expect(validateInput(NUMBER_FIELD, text)).toBe(expectedMessage);
});

it('does not restore an option that the newer version lacks', () => {
  const field = { key: 'vehicle', type: 'choice', options: ['Van 1', 'Van 2'] };
  const draft = { version: { fields: [field] }, inputs: ['Van 2'] };

  expect(restoreInputs([{ ...field, options: ['Van 1'] }], draft)).toEqual([null]);
});
