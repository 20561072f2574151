import Encoding from 'encoding-japanese';
import { expect, it } from 'vitest';
import { parseDriverRoster } from './driverRoster.js';

const ROW = '髙木 能人,takagi@example.com';
const CSV = `氏名,メールアドレス\r\n${ROW}\r\n`;
const EXPECTED_ENTRIES = [{ key: 'takagi@example.com', label: '髙木 能人' }];

const parseText = (text: string) => parseDriverRoster(Buffer.from(text));

it.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${CSV}`)],
  [
    'Shift_JIS',
    Buffer.from(Encoding.convert(Buffer.from(CSV), 'SJIS', 'UTF8')),
  ],
  [
    'tab-separated UTF-16',
    Buffer.from(`\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le'),
  ],
])('reads %s', (_encoding, bytes) => {
  expect(parseDriverRoster(bytes)).toEqual(EXPECTED_ENTRIES);
});

it.each(['凜', 'ｻﾄｳｹﾝﾀ'])(
  'reads the Shift_JIS name %s, whose bytes are also valid EUC-JP',
  name => {
    const text = `name,email\n${name},rin@example.com`;
    const bytes = Buffer.from(
      Encoding.convert(Buffer.from(text), 'SJIS', 'UTF8'),
    );

    expect(parseDriverRoster(bytes)).toMatchObject([{ label: name }]);
  },
);

it.each([
  ['title rows', `運転者名簿,\n\n4月1日現在,\n${CSV}`],
  [
    'other columns in another order',
    '部署,E-Mail,フリガナ,Name\n総務,takagi@example.com,タカギ,髙木 能人',
  ],
  ['annotated headers', `氏\u3000名（必須）,※ﾒｰﾙｱﾄﾞﾚｽ\n${ROW}`],
  ['a phonetic name column', `氏名（カナ）,氏名,メール\nタカギ,${ROW}`],
  ['separate name columns', '名,姓,メール\n能人,髙木,takagi@example.com'],
  [
    'a full-width address',
    'name,email\n髙木 能人,\u3000Ｔａｋａｇｉ＠example．com\u200B',
  ],
  ['empty rows', `${CSV},\r\n\r\n ,\r\n`],
  ['a repeated header', `${CSV}氏名,メールアドレス\r\n`],
  ['a repeated row', `${CSV}${ROW}`],
  ['a total row', `${CSV}合計,1名`],
  ['a footnote', `${CSV}※退職者を除く,`],
  ['mixed line endings', `名簿\rname,email\r\n${ROW}\n`],
])('reads a file with %s', (_description, text) => {
  expect(parseText(text)).toEqual(EXPECTED_ENTRIES);
});

it('stores a name as typed', () => {
  const name = '𠮷田\u3000ｼﾞｮﾝ 﨑';

  expect(parseText(`name,email\n${name},a..b.@example.com`)).toEqual([
    { key: 'a..b.@example.com', label: name },
  ]);
});

it('names the line and column of every invalid cell', () => {
  const text =
    'name,email,note\n\nA,a@example.com,"two\nlines"\n,b.example.com\nC,\n';

  expect(() => parseText(text)).toThrow(
    [
      'Nothing was imported.',
      'line 5, column "name", value "": This is required.',
      'line 5, column "email", value "b.example.com": Enter a valid e-mail address.',
      'line 6, column "email", value "": Enter a valid e-mail address.',
    ].join('\n  '),
  );
});

it.each([
  ['an empty file', '', /No row has the headers/],
  ['a missing column', 'name\nA', /No row has the headers/],
  ['a header without rows', 'name,email\n', /No rows follow/],
  [
    'two address columns',
    '氏名,会社メール,携帯メール\n',
    /line 1: .*ambiguous/,
  ],
  [
    'a shared address',
    `${CSV}森 優子,takagi@example.com`,
    /line 3, .*Line 2 already/,
  ],
  [
    'a character lost in Shift_JIS',
    `${CSV}??田 学,y@example.com`,
    /line 3, .*CSV UTF-8/,
  ],
  ['a formula error', `${CSV}#N/A,y@example.com`, /line 3, column "name"/],
  [
    'a line break in a name',
    `${CSV}"森\n優子",y@example.com`,
    /line 3, .*line break/,
  ],
  [
    'an unbalanced quote',
    `name,email,note\n${ROW},"x\nB,b@example.com`,
    /line 2: Quoted field/,
  ],
  [
    'an unquoted separator',
    'email,name\na@example.com,Smith, John',
    /line 2, column 3/,
  ],
])('refuses %s', (_description, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});
