import { expect, it } from 'vitest';
import { normalizePlateNumber } from './plateNumber.js';

it.each([
  '品川 400 さ 12-34',
  '品川　４００　さ　１２ー３４',
  '品川400さ12−34',
])('normalizes %s', plateNumber => {
  expect(normalizePlateNumber(plateNumber)).toBe('品川400さ1234');
});
