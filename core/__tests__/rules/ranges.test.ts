import { findContainingRange, mergeRanges } from '../../src';

describe('mergeRanges', () => {
  test('sorts disjoint ranges', () => {
    expect(
      mergeRanges([
        [5, 6],
        [1, 2],
      ]),
    ).toEqual([
      [1, 2],
      [5, 6],
    ]);
  });

  test.each([
    ['overlaps', [3, 8], [1, 8]],
    ['touches', [5, 8], [1, 8]],
    ['lies inside', [2, 3], [1, 5]],
  ])('joins a range that %s another', (_relation, range, expected) => {
    expect(mergeRanges([[1, 5], range])).toEqual([expected]);
  });

  test('does not modify its input', () => {
    const range = [1, 5];

    mergeRanges([range, [3, 8]]);

    expect(range).toEqual([1, 5]);
  });
});

describe('findContainingRange', () => {
  test('includes the start', () => {
    expect(findContainingRange([[1, 5]], 1)).toEqual([1, 5]);
  });

  test('excludes the end', () => {
    expect(findContainingRange([[1, 5]], 5)).toBeUndefined();
  });
});
