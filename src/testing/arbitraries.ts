import fc from 'fast-check';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 500 };

function convertToFullWidth(text: string): string {
  return text.replace(/[!-~]/g, character =>
    String.fromCharCode(character.charCodeAt(0) + 0xfee0),
  );
}

function convertToKanaInput(text: string): string {
  return convertToFullWidth(text).replaceAll('．', '。').replaceAll('，', '、');
}

/** Functions that rewrite ASCII text as a keyboard or a paste would deliver it. */
export const inputStyleArbitrary = fc.constantFrom<(text: string) => string>(
  text => text,
  text => ` ${text}\u3000`,
  convertToFullWidth,
  convertToKanaInput,
);

/** Short strings of the characters on a numeric keypad, valid or not. */
export const keypadTextArbitrary = fc.string({
  unit: fc.constantFrom(...'0000123456789..,- '),
  maxLength: 9,
});
