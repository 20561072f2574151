/** Returns a comparison key that ignores character width, case, spaces, dashes and middle dots. */
export function normalizePlateNumber(plateNumber: string): string {
  return plateNumber
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Dash}ー・]/gu, '');
}
