import { checkPhotoScores, checkPhotoWithClassifier } from '../../src/checks/photoSafety';

function buildScores(overrides = {}) {
  return { porn: 0, hentai: 0, sexy: 0, ...overrides };
}

describe('checkPhotoScores', () => {
  test.each([
    [{ porn: 0.25, hentai: 0.24 }, 'approve'],
    [{ porn: 0.25, hentai: 0.25 }, 'hold'],
    [{ sexy: 0.69 }, 'approve'],
    [{ sexy: 0.7 }, 'hold'],
    [{ porn: 1 }, 'hold'],
  ])('for %j from one model returns %p', (scores, expected) => {
    expect(checkPhotoScores(buildScores(scores), null).verdict).toBe(expected);
  });

  test.each([
    [0.98, 0.98, 'reject'],
    [0.99, 0.97, 'hold'],
    [0.97, 0.99, 'hold'],
  ])('for explicit scores of %d and %d returns %p', (firstScore, secondScore, expected) => {
    const result = checkPhotoScores(
      buildScores({ porn: firstScore }),
      buildScores({ hentai: secondScore }),
    );

    expect(result.verdict).toBe(expected);
  });

  test('does not reject on the Sexy class', () => {
    expect(checkPhotoScores(buildScores({ sexy: 1 }), buildScores({ sexy: 1 })).verdict).toBe(
      'hold',
    );
  });
});

describe('checkPhotoWithClassifier', () => {
  test('skips the second model below the rejection score', async () => {
    const classifyPhoto = jest.fn().mockResolvedValue(buildScores({ porn: 0.97 }));

    await checkPhotoWithClassifier(classifyPhoto);

    expect(classifyPhoto.mock.calls).toEqual([['MobileNetV2']]);
  });

  test.each([
    [0.99, 'reject'],
    [0.1, 'hold'],
  ])(
    'after a rejection score, for a second score of %d returns %p',
    async (secondScore, expected) => {
      const scoreByModel = { MobileNetV2: 0.99, MobileNetV2Mid: secondScore };

      const result = await checkPhotoWithClassifier(async (modelName) =>
        buildScores({ porn: scoreByModel[modelName] }),
      );

      expect(result.verdict).toBe(expected);
    },
  );
});
