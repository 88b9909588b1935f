import {MAX_PHOTO_DIMENSION} from '../../rules/limits';
import {fitSize, getCropRectangle} from '../../rules/pictures';
import {UserError} from '../../rules/user_error';
import {createId} from '../../utils/ids';

const THUMBNAIL_DIMENSION = 640;

function decodeImage(images, url) {
  return images.decode(url).catch(cause => {
    throw new UserError('The file is damaged, or is not a picture.', {cause});
  });
}

/** Writes a resized copy and a thumbnail, and returns an attachment's fields. */
export async function writePictureFiles(library, {url, format, inset}) {
  const image = await decodeImage(library.services.images, url);
  const crop = getCropRectangle(image, inset);

  async function writeCopy(size) {
    const fileUri = await library.allocateFileUri(format);
    await image.save(library.getFilePath(fileUri), {crop, size, format});
    return fileUri;
  }

  try {
    const size = fitSize(crop, MAX_PHOTO_DIMENSION);
    return {
      id: createId(),
      fileUri: await writeCopy(size),
      thumbnailUri: await writeCopy(fitSize(crop, THUMBNAIL_DIMENSION)),
      ...size,
    };
  } finally {
    image.release();
  }
}
