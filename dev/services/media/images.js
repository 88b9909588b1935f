import {getImageMimeType} from '../../../src/rules/attachments';
import {JPEG_QUALITY} from '../../../src/rules/pictures';
import {createElement} from '../dom';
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

/** In a browser, Svg.toDataURL turns the " in a pin's label into '. */
async function captureSvg(svg) {
  const markup = new XMLSerializer().serializeToString(svg.elementRef.current);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();
  const canvas = createElement('canvas', {
    width: image.width * SNAPSHOT_PIXEL_DENSITY,
    height: image.height * SNAPSHOT_PIXEL_DENSITY,
  });
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL().split(',')[1];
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

  captureSvg,
};
