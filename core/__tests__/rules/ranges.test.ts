import { findContainingRange, mergeRanges } from '../../src';

describe('mergeRanges', () => {
  it('sorts disjoint ranges', () => {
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

  it.each([
    ['overlaps', [3, 8], [1, 8]],
    ['touches', [5, 8], [1, 8]],
    ['lies inside', [2, 3], [1, 5]],
  ])('joins a range that %s another', (_relation, range, expected) => {
    expect(mergeRanges([[1, 5], range])).toEqual([expected]);
  });

  it('does not modify its input', () => {
    const range = [1, 5];

    mergeRanges([range, [3, 8]]);

    expect(range).toEqual([1, 5]);
  });
});

describe('findContainingRange', () => {
  it('includes the start', () => {
    expect(findContainingRange([[1, 5]], 1)).toEqual([1, 5]);
  });

  it('excludes the end', () => {
    expect(findContainingRange([[1, 5]], 5)).toBeUndefined();
  });
});
