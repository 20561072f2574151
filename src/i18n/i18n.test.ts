import { createI18n, selectLanguage } from './i18n';

it.each([
  [['ja', 'en'], 'ja'],
  [['vi', 'en', 'ja'], 'en'],
  [['vi'], 'en'],
  [[], 'en'],
])(
  'selects from %j the language %s',
  (preferredLanguages, expectedLanguage) => {
    expect(selectLanguage(preferredLanguages)).toBe(expectedLanguage);
  },
);

it.each([
  '=1+1',
  '<b>',
  `"A" & 'B'/C`,
  '🚚',
  '{{noteMaxLength}}',
  '$t(common.yes)',
  '$& $1',
])("keeps the driver's text %s unchanged in a message", waypoint => {
  expect(createI18n('en').t('waypoints.remove', { waypoint })).toBe(
    `Remove ${waypoint}`,
  );
});
