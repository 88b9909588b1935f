import {BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES} from './limits';
import {UserError} from './user_error';

export const JPEG_QUALITY = 0.85;

// A small file can hold enough pixels to exhaust a phone's memory when decoded.
const MAX_PHOTO_MEGAPIXELS = 120;

/** Scales down, never up, until the long side is at most `maxDimension`. */
export function fitSize({width, height}, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** `inset.x` and `inset.y` are the fractions to remove from each side. */
export function getCropRectangle({width, height}, inset = {x: 0, y: 0}) {
  const x = Math.round(width * inset.x);
  const y = Math.round(height * inset.y);
  return {x, y, width: width - 2 * x, height: height - 2 * y};
}

export function assertPhotoSize({byteCount, pixelCount}) {
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new UserError(
      `A photo can be up to ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  if (pixelCount > MAX_PHOTO_MEGAPIXELS * 1e6) {
    throw new UserError(
      `A photo can have up to ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    );
  }
}
