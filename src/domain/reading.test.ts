import fc from 'fast-check';

import {
  inputStyleArbitrary,
  keypadTextArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { formatReading, isPositiveReading, parseReading } from './reading';

describe('parseReading', () => {
  it.each([
    ['0', 0],
    ['0.0', 0],
    ['0.000', 0],
    ['０．００', 0],
    ['.15', 0.15],
    ['0,15', 0.15],
    ['０。１５', 0.15],
    ['0.150', 0.15],
    ['0.15 mg/L', 0.15],
    ['０．１５㎎／ℓ', 0.15],
    ['0.07', 0.07],
    ['0.29', 0.29],
    ['2.00', 2],
  ])('parses "%s" as %d', (text, expectedMgL) => {
    expect(parseReading(text)).toEqual({ value: expectedMgL });
  });

  it.each([
    ['', 'readingRequired'],
    ['\u3000', 'readingRequired'],
    ['0.004', 'readingPrecision'],
    ['15', 'readingRange'],
    ['2.01', 'readingRange'],
    ['-0.1', 'readingRange'],
    ['1e-1', 'readingRange'],
    ['.', 'readingRange'],
    ['001', 'readingRange'],
    ['0 15', 'readingRange'],
    ['0.03%', 'readingUnit'],
    ['0.3 g/L', 'readingUnit'],
    ['0.15 mg/dL', 'readingUnit'],
  ])('refuses "%s" with %s', (text, expectedError) => {
    expect(parseReading(text)).toEqual({ error: expectedError });
  });

  it('parses any reading from 0.00 to 2.00 in any input style', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 200 }),
      fc.constantFrom('.', ','),
      inputStyleArbitrary,
      (hundredths, separator, applyStyle) => {
        const text = (hundredths / 100).toFixed(2).replace('.', separator);

        expect(parseReading(applyStyle(text))).toEqual({
          value: hundredths / 100,
        });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never parses text that has a nonzero digit as 0', () => {
    const property = fc.property(
      keypadTextArbitrary.filter(text => /[1-9]/.test(text)),
      inputStyleArbitrary,
      (text, applyStyle) => {
        expect(parseReading(applyStyle(text)).value).not.toBe(0);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns only values from 0 to 2 with at most two decimals', () => {
    const property = fc.property(keypadTextArbitrary, text => {
      const { value } = parseReading(text);
      fc.pre(value !== undefined);

      expect(String(value)).toMatch(/^([01](\.\d\d?)?|2)$/);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each([
  [0, '0.00'],
  [0.1, '0.10'],
  [null, '–.––'],
])('formats the reading %p as %s', (readingMgL, expectedText) => {
  expect(formatReading(readingMgL)).toBe(expectedText);
});

it.each([
  [0, false],
  [0.01, true],
  [null, false],
])('isPositiveReading(%p) is %p', (readingMgL, expected) => {
  expect(isPositiveReading(readingMgL)).toBe(expected);
});
