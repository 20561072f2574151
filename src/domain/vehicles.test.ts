import { matchesPlateNumber } from './vehicles';

const PLATE_NUMBER = '品川 400 さ 12-34';

it.each(['品川400さ1234', '12ー34', '１２－３４', '1234', ''])(
  'finds the plate number by "%s"',
  searchText => {
    expect(matchesPlateNumber(searchText, PLATE_NUMBER)).toBe(true);
  },
);

it.each(['1243', '練馬', '1*4', '('])(
  'does not find the plate number by "%s"',
  searchText => {
    expect(matchesPlateNumber(searchText, PLATE_NUMBER)).toBe(false);
  },
);
