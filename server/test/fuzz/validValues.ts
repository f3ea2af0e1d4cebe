import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

/** Texts that have a meaning in SQL, search syntax, JavaScript, a path, a header or a spreadsheet. */
export const SPECIAL_TEXTS = [
  '',
  ' ',
  "'",
  '"',
  '\\',
  '%_',
  ':* & !(',
  '{a,b}',
  '$1',
  '__proto__',
  'constructor',
  'null',
  '../..',
  '=1+1',
  '<b>',
  'a\r\nb',
  '\u0301',
  '\u200b',
  '\u202e',
  'İß',
  '👩‍👩‍👧',
  '0',
  '-1',
  '1e400',
];

/** The ligature grows eighteenfold when it is normalized. */
const FILL_CHARACTERS = ['a', '語', 'ﷺ'];

const FORMAT_VALUES = {
  date: fc.oneof(
    fc.constantFrom('1900-01-01', '1970-01-01', '2028-02-29', '2199-12-31'),
    fc
      .date({ min: new Date('2025-01-01'), max: new Date('2028-12-31'), noInvalidDate: true })
      .map(date => date.toISOString().slice(0, 10)),
  ),
  'date-time': fc.constantFrom(
    '1970-01-01T00:00:00+23:59',
    '2026-03-29T02:30:00.123456789+01:00',
    '9999-12-31T23:59:59-23:59',
  ),
  email: fc.stringMatching(/^[a-z][a-z0-9+_']{0,20}[a-z]$/).map(name => `${name}@example.com`),
};

function buildTextArbitrary({ pattern, minLength = 0, maxLength = 100 }) {
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern));
  }
  const ideograph = fc.integer({ min: 0x4e00, max: 0x9fff }).map(code => String.fromCharCode(code));
  const incompressibleLength = Math.min(maxLength, 2000);
  return fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ unit: 'binary', minLength, maxLength }),
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.constantFrom(...FILL_CHARACTERS).map(character => character.repeat(maxLength)),
    fc.string({
      unit: ideograph,
      minLength: incompressibleLength,
      maxLength: incompressibleLength,
    }),
  );
}

function buildNumberArbitrary({
  type,
  minimum: min = -Number.MAX_SAFE_INTEGER,
  maximum: max = Number.MAX_SAFE_INTEGER,
}) {
  return fc.oneof(
    fc.constantFrom(min, max),
    fc.integer({ min: Math.ceil(min), max: Math.floor(max) }),
    ...(type === 'number' ? [fc.double({ min, max, noNaN: true })] : []),
  );
}

/** Generates values that follow a JSON Schema. `formats` adds generators by string format. */
export function buildValueArbitrary(schema, formats) {
  const buildChild = child => buildValueArbitrary(child, formats);
  const alternatives = Array.isArray(schema.type)
    ? schema.type.map(type => ({ ...schema, type }))
    : (schema.anyOf ?? schema.oneOf);
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (alternatives) {
    return fc.oneof(...alternatives.map(buildChild));
  }
  switch (schema.type) {
    case 'string':
      return formats[schema.format] ?? FORMAT_VALUES[schema.format] ?? buildTextArbitrary(schema);
    case 'integer':
    case 'number':
      return buildNumberArbitrary(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(buildChild(schema.items), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
        size: 'xsmall',
      });
    case 'object':
      return schema.additionalProperties
        ? fc.dictionary(
            fc.constantFrom('answer', '__proto__', 'constructor'),
            buildChild(schema.additionalProperties),
            { maxKeys: 2 },
          )
        : fc.record(mapValues(schema.properties, buildChild), {
            requiredKeys: schema.required ?? [],
          });
    default:
      throw new Error(`unsupported schema ${JSON.stringify(schema)}`);
  }
}
