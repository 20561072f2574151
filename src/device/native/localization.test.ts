import { localization } from './localization';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'pt', languageTag: 'pt-BR' },
    { languageCode: 'ja', languageTag: 'ja-JP' },
  ],
}));

it('returns language codes without regions, in order of preference', () => {
  expect(localization.getPreferredLanguages()).toEqual(['pt', 'ja']);
});
