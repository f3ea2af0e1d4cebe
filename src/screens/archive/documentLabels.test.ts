import { describeFile, getExpiryBadge } from './documentLabels';

it.each([
  [1, 'PDF · 1 KB'],
  [245_760, 'PDF · 240 KB'],
  [1_258_291, 'PDF · 1.2 MB'],
  [26_214_400, 'PDF · 25 MB'],
])('describes %i bytes as %s', (sizeBytes, expectedText) => {
  expect(describeFile({ mimeType: 'application/pdf', sizeBytes })).toBe(expectedText);
});

it.each([
  ['2027-02-28', 'Expired'],
  ['2027-03-01', 'Expires today'],
  ['2027-03-31', 'Expires in 30 days'],
  ['2027-04-01', undefined],
  [null, undefined],
])('labels the expiry date %s as %s on 1 March', (expiryDate, expectedLabel) => {
  expect(getExpiryBadge(expiryDate, '2027-03-01')?.label).toBe(expectedLabel);
});
