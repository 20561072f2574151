import { Appearance } from 'react-native';
import { appearance } from './appearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the preference %s as %s', (preference, expectedColorScheme) => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(preference);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedColorScheme);
});
