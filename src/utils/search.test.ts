import { filterBySearch, normalizeSearchText } from './search';

it.each([
  ['CAFE', 'Café filter'],
  ['isik', 'Işık bandı'],
  ['strasse', 'Straßenbesen'],
  ['οδοσ', 'Οδός 5'],
  ['48 tape', 'Packing tape 48 mm'],
  ['m8.*', 'Bolt M8.* set'],
])('finds only the expected text for %j', (search, expectedText) => {
  expect(filterBySearch([expectedText, 'Nut M8 zinc'], search, normalizeSearchText)).toEqual([
    expectedText,
  ]);
});
