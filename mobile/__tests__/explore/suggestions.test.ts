import { findIntendedPlace, listGoodsNames } from '../../src/utils/explore/suggestions';

function buildSuggestions(placeLabel, { goodsName, standName }) {
  return {
    goodsNames: goodsName ? [goodsName] : [],
    stands: standName ? [{ name: standName }] : [],
    places: [{ label: placeLabel }],
  };
}

test.each([
  ['peacham vt', 'Peacham, VT', {}],
  ['peacham', 'Peacham, VT', { standName: 'Peacham Corner Farm' }],
  ['05862', 'Peacham, VT 05862', {}],
  ['st johnsbury', 'Saint Johnsbury, VT', { standName: 'St. Johnsbury Growers' }],
  ['Vermont', 'Vermont', { goodsName: 'Vermont cheddar' }],
  ['nyc', 'New York, NY', {}],
])('reads "%s" as the place %s', (text, label, otherMatches) => {
  expect(findIntendedPlace(text, buildSuggestions(label, otherMatches))).toEqual({ label });
});

test.each([
  ['corn', 'Corn, OK', { goodsName: 'Sweet corn' }],
  ['peach', 'Peach, GA', { goodsName: 'Peaches' }],
  ['straw', 'Strawberry, AZ', { goodsName: 'Strawberries' }],
  ['birch', 'Birchwood, WI', { standName: 'Birch Hollow Farm' }],
])('does not read "%s" as the place %s', (text, label, otherMatches) => {
  expect(findIntendedPlace(text, buildSuggestions(label, otherMatches))).toBeNull();
});

test('lists a matching category once, before the goods items', () => {
  expect(listGoodsNames('egg', ['Duck eggs', 'Eggs'])).toEqual(['Eggs', 'Duck eggs']);
});
