import {getImageMimeType} from '../../../src/rules/attachments';
import {JPEG_QUALITY} from '../../../src/rules/pictures';
import {writeBlob} from '../platform/files';

const SNAPSHOT_PIXEL_DENSITY = 2;

async function saveBitmap(bitmap, path, {crop, size, format}) {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  const sourceRectangle = [crop.x, crop.y, crop.width, crop.height];
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, ...sourceRectangle, 0, 0, size.width, size.height);
  const type = getImageMimeType(format);
  await writeBlob(
    path,
    await canvas.convertToBlob({type, quality: JPEG_QUALITY}),
  );
}

export const images = {
  async decode(url) {
    const bitmap = await createImageBitmap(await (await fetch(url)).blob());
    return {
      width: bitmap.width,
      height: bitmap.height,
      save: (path, options) => saveBitmap(bitmap, path, options),
      release: () => bitmap.close(),
    };
  },

  captureSvg: svg =>
    new Promise(resolve =>
      svg.toDataURL(resolve, {
        width: svg.props.width * SNAPSHOT_PIXEL_DENSITY,
        height: svg.props.height * SNAPSHOT_PIXEL_DENSITY,
      }),
    ),
};
