import { expiryOf, shapeExpiry } from './card-form';

const keyByKey = (keys: string) => [...keys].reduce((shown, key) => shapeExpiry(shown + key), '');

test.each(['04/29', '0429', '4/29', '429', '04/2029', '042029', '4/2029', '04 / 2029', '04-29', ' 4.2029'])(
  '"%s" is April 2029, typed or filled in',
  (typed) => expect([keyByKey(typed), shapeExpiry(typed)]).toEqual(['04/29', '04/29']),
);

test.each([
  ['2029-04', '04/29'],
  ['1/2030', '01/30'],
  ['1-30', '01/30'],
  ['12/2030', '12/30'],
  ['04/299', '04/29'],
])('"%s" is shown as %s', (filled, shown) => expect(shapeExpiry(filled)).toBe(shown));

test('a year that is three digits in is no date yet, and can be deleted', () => {
  expect(expiryOf(keyByKey('04/202')).expYear).toBeNaN();
  expect(['04/20', '04/2', '04/', '0'].map(shapeExpiry)).toEqual(['04/20', '04/2', '04', '0']);
});
