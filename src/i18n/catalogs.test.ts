import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LIMITS } from '../domain/models';
import en from './languages/en.json';
import ja from './languages/ja.json';

const SOURCE_DIRECTORY = path.join(__dirname, '..');

/** Returns [dotted key, message] pairs. */
function listMessages(catalog, keyPrefix = '') {
  return Object.entries(catalog).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : listMessages(value, `${keyPrefix}${name}.`),
  );
}

function listKeys(catalog) {
  return listMessages(catalog)
    .map(([key]) => key)
    .sort();
}

/** Omits the server's limits, which any message may quote without its caller passing them. */
function getPlaceholdersByKey(catalog) {
  const entries = listMessages(catalog).map(([key, message]) => {
    const names = message.match(/(?<={{).*?(?=}})/g) ?? [];
    return [key, new Set(names.filter(name => !(name in LIMITS)))];
  });
  return Object.fromEntries(entries);
}

function readShippedSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(
      fileName =>
        /\.tsx?$/.test(fileName) &&
        !/\.test\.|^testing|generated/.test(fileName),
    )
    .map(fileName =>
      readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
    )
    .join('\n');
}

/** Returns a pattern for each dotted string literal. A template's expression matches one key segment. */
function listKeyPatterns(source) {
  const literals = source.match(/(?<=['`])\w+(\.(\w+|\${[^}]*}))+(?=['`])/g);
  return literals.map(
    literal =>
      new RegExp(
        `^${literal.replace(/\${[^}]*}/g, '\\w+').replaceAll('.', '\\.')}$`,
      ),
  );
}

it('has the same keys in both catalogs', () => {
  expect(listKeys(ja)).toEqual(listKeys(en));
});

it('has the same placeholders in both catalogs', () => {
  expect(getPlaceholdersByKey(ja)).toEqual(getPlaceholdersByKey(en));
});

it('has no unused key', () => {
  const keyPatterns = listKeyPatterns(readShippedSource());

  const unusedKeys = listKeys(en).filter(
    key => !keyPatterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

it('has no plural forms, which need the Intl.PluralRules that Hermes lacks', () => {
  expect(listKeys(en).filter(key => /_(one|other)$/.test(key))).toEqual([]);
});
