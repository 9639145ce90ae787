import { createPhotoClassifier } from '../../src/images/photoClassifier';
import { createJpeg } from '../support/images';

const classifier = createPhotoClassifier();

afterAll(() => classifier.close());

describe('classifyPhoto', () => {
  test.each(['MobileNetV2', 'MobileNetV2Mid'])(
    'scores two color fields low with %s',
    async (modelName) => {
      const { porn, hentai, sexy } = await classifier.classifyPhoto(await createJpeg(), modelName);

      expect(porn + hentai + sexy).toBeGreaterThan(0);
      expect(porn + hentai + sexy).toBeLessThan(0.5);
    },
  );
});
