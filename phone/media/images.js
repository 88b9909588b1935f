import {moveFile} from '@dr.pogodin/react-native-fs';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {JPEG_QUALITY} from '../../src/rules/pictures';
import {createParent} from '../platform/files';

async function renderImage(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The file is encoded from pixels, so it has none of the source's metadata. */
async function saveImage(image, path, {crop, size, format}) {
  const {x: originX, y: originY, width, height} = crop;
  const resizedImage = await renderImage(
    ImageManipulator.manipulate(image)
      .crop({originX, originY, width, height})
      .resize(size),
  );
  const {uri} = await resizedImage
    .saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    .finally(() => resizedImage.release());
  await moveFile(decodeURI(uri), await createParent(path));
}

export const images = {
  async decode(url) {
    const image = await renderImage(ImageManipulator.manipulate(url));
    return {
      width: image.width,
      height: image.height,
      save: (path, options) => saveImage(image, path, options),
      release: () => image.release(),
    };
  },

  // Without a size, both systems render at the screen's pixel density.
  captureSvg: svg => new Promise(resolve => svg.toDataURL(resolve)),
};
