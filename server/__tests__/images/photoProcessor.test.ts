import sharp from 'sharp';
import { createPhotoProcessor } from '../../src/images/photoProcessor';
import {
  createGif,
  createJpeg,
  createOversizedJpeg,
  createPng,
  createSvg,
  createTransparentPng,
  createTruncatedJpeg,
  createWebp,
  readHeicFixture,
} from '../support/images';

const processor = createPhotoProcessor();

afterAll(() => processor.close());

function convertContent(fileContent) {
  return processor.convertPhoto(async () => Buffer.from(await fileContent));
}

/** Returns red, green and blue, each rounded to 0 or 1. */
async function readColor(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

describe('convertPhoto', () => {
  test.each([
    ['JPEG', createJpeg],
    ['PNG', createPng],
    ['WebP', createWebp],
    ['HEIC', readHeicFixture],
  ])('converts %s content to a JPEG of the same picture', async (_type, createContent) => {
    const { image } = await convertContent(createContent());

    expect((await sharp(image).metadata()).format).toBe('jpeg');
    expect(await readColor(image, 10, 10)).toEqual([1, 0, 0]);
  });

  test('scales the long side down to 1,600 px', async () => {
    const photo = await convertContent(createJpeg({ width: 2400, height: 1800 }));

    const expected = { width: 1600, height: 1200 };
    expect(photo).toMatchObject(expected);
    expect(await sharp(photo.image).metadata()).toMatchObject(expected);
  });

  test('does not enlarge an image of the minimum size', async () => {
    const size = { width: 400, height: 400 };

    expect(await convertContent(createJpeg(size))).toMatchObject(size);
  });

  test('creates a 400 px thumbnail', async () => {
    const { thumbnail } = await convertContent(createJpeg({ width: 800, height: 600 }));

    expect(await sharp(thumbnail).metadata()).toMatchObject({
      format: 'jpeg',
      width: 400,
      height: 300,
    });
  });

  test('applies the EXIF orientation', async () => {
    const photo = await convertContent(createJpeg({ width: 800, height: 600, orientation: 6 }));

    expect(photo).toMatchObject({ width: 600, height: 800 });
    expect(await readColor(photo.image, 590, 10)).toEqual([1, 0, 0]);
  });

  test.each(['exif', 'icc'])('strips %s metadata', async (field) => {
    const original = await createJpeg({ hasGps: true, orientation: 3 });

    const { image, thumbnail } = await convertContent(original);

    expect(await sharp(original).metadata()).toHaveProperty(field);
    expect(await sharp(image).metadata()).not.toHaveProperty(field);
    expect(await sharp(thumbnail).metadata()).not.toHaveProperty(field);
  });

  test('flattens transparency onto white', async () => {
    const { image } = await convertContent(createTransparentPng());

    expect(await readColor(image, 10, 10)).toEqual([1, 1, 1]);
  });

  test.each([
    ['an empty file', 'unsupported_image_type', () => ''],
    ['a text file', 'unsupported_image_type', () => 'Fresh eggs'],
    ['an SVG', 'unsupported_image_type', createSvg],
    ['a GIF', 'unsupported_image_type', createGif],
    ['a JPEG signature alone', 'image_corrupt', () => Buffer.from('ffd8ff', 'hex')],
    ['a truncated JPEG', 'image_corrupt', createTruncatedJpeg],
    ['a truncated PNG', 'image_corrupt', async () => (await createPng()).subarray(0, 1000)],
    [
      'a truncated HEIC header',
      'image_corrupt',
      async () => (await readHeicFixture()).subarray(0, 40),
    ],
    [
      'truncated HEIC pixels',
      'image_corrupt',
      async () => (await readHeicFixture()).subarray(0, -300),
    ],
    ['a 400 MP JPEG', 'image_too_many_pixels', createOversizedJpeg],
    [
      'a progressive 64 MP JPEG',
      'image_too_many_pixels',
      () => createOversizedJpeg({ width: 8000, height: 8000, isProgressive: true }),
    ],
    ['a 64 px HEIC', 'image_too_small', () => readHeicFixture('red64x64')],
  ])('rejects %s with %s', async (_description, code, createContent) => {
    await expect(convertContent(createContent())).rejects.toMatchObject({ code });
  });

  test('names the size of an image with a 399 px side', async () => {
    await expect(convertContent(createJpeg({ width: 800, height: 399 }))).rejects.toMatchObject({
      code: 'image_too_small',
      message: 'the short side must be at least 400 pixels; received 800 x 399',
    });
  });
});

describe('checkPhotoSafety', () => {
  test('approves a harmless image', async () => {
    const { image } = await convertContent(createJpeg());

    expect(await processor.checkPhotoSafety(image)).toEqual({ verdict: 'approve' });
  });

  test('approves a grayscale image', async () => {
    const original = sharp(await createJpeg())
      .toColorspace('b-w')
      .toBuffer();
    const { image } = await convertContent(original);

    expect(await processor.checkPhotoSafety(image)).toEqual({ verdict: 'approve' });
  });

  test('throws for bytes that are not an image', async () => {
    await expect(processor.checkPhotoSafety(Buffer.from('Fresh eggs'))).rejects.toMatchObject({
      message: expect.stringContaining('unsupported image format'),
    });
  });
});
