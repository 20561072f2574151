import {
  isValidCompanyCode,
  isValidEmail,
  normalizeCompanyCode,
  normalizeEmail,
  normalizeSignInCode,
} from './credentials';

describe('a company code', () => {
  it.each([' minato24 ', 'ＭＩＮＡＴＯ２４'])(
    'typed as "%s" becomes MINATO24',
    text => {
      expect(normalizeCompanyCode(text)).toBe('MINATO24');
    },
  );

  it.each(['ABC123', 'ABCDEF123456', ' ｍｉｎａｔｏ２４ '])(
    '"%s" is valid',
    text => {
      expect(isValidCompanyCode(text)).toBe(true);
    },
  );

  it.each(['', 'ABC12', 'ABCDEF1234567', 'MINATO-24', 'みなとうんゆ'])(
    '"%s" is invalid',
    text => {
      expect(isValidCompanyCode(text)).toBe(false);
    },
  );
});

describe('an e-mail address', () => {
  it('becomes lowercase ASCII', () => {
    expect(normalizeEmail('Ｔａｒｏ＠Example.com ')).toBe('taro@example.com');
  });

  it.each([
    'Ｔａｒｏ＠Example.com ',
    'taro..y@example.com',
    'taro.@example.com',
    'taro+fleet@mail.example.com',
  ])('"%s" is valid', text => {
    expect(isValidEmail(text)).toBe(true);
  });

  it.each([
    '',
    'taro',
    'taro@example',
    'ta ro@example.com',
    'taro@@example.com',
  ])('"%s" is invalid', text => {
    expect(isValidEmail(text)).toBe(false);
  });

  it('is invalid above 254 characters', () => {
    expect(isValidEmail('@example.com'.padStart(255, 'a'))).toBe(false);
  });
});

it.each(['０１２ ３４５', '012-345', '確認コード: 012345\n'])(
  'normalizes the pasted sign-in code %j to "012345"',
  text => {
    expect(normalizeSignInCode(text)).toBe('012345');
  },
);
