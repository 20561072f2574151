import fc from 'fast-check';

import {
  inputStyleArbitrary,
  keypadTextArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import {
  calculateDistanceKm,
  formatKilometers,
  isOdometerUnusual,
  parseOdometer,
} from './odometer';

const tenthsArbitrary = fc.integer({ min: 0, max: 99_999_999 });

describe('parseOdometer', () => {
  it.each([
    ['12,150', 12_150],
    ['１２１５０', 12_150],
    ['12150 km', 12_150],
    ['12150㎞', 12_150],
    ['12150キロ', 12_150],
    ['012150', 12_150],
    ['12150.5', 12_150.5],
    ['0', 0],
    ['9,999,999.9', 9_999_999.9],
  ])('parses "%s" as %d', (text, expectedKm) => {
    expect(parseOdometer(text)).toEqual({ value: expectedKm });
  });

  it.each([
    ['', 'odometerRequired'],
    ['12,15', 'odometerFormat'],
    ['-5', 'odometerFormat'],
    ['12.150', 'odometerFormat'],
    ['12.000', 'odometerFormat'],
    ['12150.55', 'odometerFormat'],
    ['1e4', 'odometerFormat'],
    ['10000000', 'odometerRange'],
  ])('refuses "%s" with %s', (text, expectedError) => {
    expect(parseOdometer(text)).toEqual({ error: expectedError });
  });

  it('parses any value, plain or grouped, in any input style', () => {
    const property = fc.property(
      tenthsArbitrary,
      fc.constantFrom(String, formatKilometers),
      inputStyleArbitrary,
      (tenths, formatValue, applyStyle) => {
        const text = applyStyle(formatValue(tenths / 10));

        expect(parseOdometer(text)).toEqual({ value: tenths / 10 });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never drops a nonzero digit', () => {
    const property = fc.property(keypadTextArbitrary, text => {
      const { value } = parseOdometer(text);
      fc.pre(value !== undefined);

      expect(String(value).match(/[1-9]/g)).toEqual(text.match(/[1-9]/g));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('calculateDistanceKm', () => {
  it('returns exactly 150.3 from 12000.2 to 12150.5', () => {
    expect(calculateDistanceKm(12_000.2, 12_150.5)).toBe(150.3);
  });

  it('has no floating-point error for any two odometers', () => {
    const property = fc.property(
      tenthsArbitrary,
      tenthsArbitrary,
      (startTenths, endTenths) => {
        expect(calculateDistanceKm(startTenths / 10, endTenths / 10)).toBe(
          (endTenths - startTenths) / 10,
        );
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it.each([
  [999, '999'],
  [12_150.5, '12,150.5'],
  [1_000_000, '1,000,000'],
])('formats %d km as %s', (kilometers, expectedText) => {
  expect(formatKilometers(kilometers)).toBe(expectedText);
});

it.each([
  [11_999.9, true],
  [12_000, false],
  [14_000, false],
  [14_000.1, true],
])('isOdometerUnusual(12000, %d) is %p', (odometerKm, expected) => {
  expect(isOdometerUnusual(12_000, odometerKm)).toBe(expected);
});
