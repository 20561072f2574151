import { getLocales } from 'react-native-localize';
import { localization } from './localization';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

function mockLocales(languageTags) {
  jest.mocked(getLocales).mockReturnValue(
    languageTags.map(languageTag => ({
      languageTag,
      languageCode: languageTag.split('-')[0],
    })),
  );
}

it('returns language codes without regions, in order of preference', () => {
  mockLocales(['pt-BR', 'ja-JP']);

  expect(localization.getPreferredLanguages()).toEqual(['pt', 'ja']);
});

it('omits the locale that the Android app appends for glyph selection', () => {
  mockLocales(['pt-BR', 'ja-ZZ']);

  expect(localization.getPreferredLanguages()).toEqual(['pt']);
});
