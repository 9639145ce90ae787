import { ApiError } from '../errors';

const SIGNATURE_BYTES = 12;
const IMAGE_TYPES = ['JPEG', 'PNG', 'WebP', 'HEIC'] as const;

export type ImageType = (typeof IMAGE_TYPES)[number];

const SIGNATURE_BY_TYPE: Record<ImageType, RegExp> = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG\r\n/,
  WebP: /^RIFF.{4}WEBP/s,
  HEIC: /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s,
};

/** Reads the type from the leading bytes, so that no decoder parses another format such as SVG. */
export function detectImageType(fileContent: Buffer): ImageType {
  const signature = fileContent.subarray(0, SIGNATURE_BYTES);
  const signatureText = signature.toString('latin1');
  const imageType = IMAGE_TYPES.find((type) => SIGNATURE_BY_TYPE[type].test(signatureText));
  if (!imageType) {
    throw new ApiError(
      'unsupported_image_type',
      `file must be one of ${IMAGE_TYPES.join(', ')}; ` +
        `received ${fileContent.length} bytes with the signature "${signature.toString('hex')}"`,
    );
  }
  return imageType;
}
