import piexif from 'piexifjs';

const ROTATE_CLOCKWISE = 6;

/** Returns a JPEG for a file chooser: red on the left, blue on the right. */
export async function createPhoto(page, {width = 400, height = 200} = {}) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      for (const [index, color] of ['red', 'blue'].entries()) {
        context.fillStyle = color;
        context.fillRect((index * size.width) / 2, 0, size.width, size.height);
      }
      return canvas.toDataURL('image/jpeg');
    },
    {width, height},
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return {name: 'photo.jpg', mimeType: 'image/jpeg', buffer};
}

/** Tags `photo` as a phone held upright does: turned, and with a location. */
export function addCameraExif(photo) {
  const exif = piexif.dump({
    '0th': {[piexif.ImageIFD.Orientation]: ROTATE_CLOCKWISE},
    GPS: {[piexif.GPSIFD.GPSLatitude]: piexif.GPSHelper.degToDmsRational(38.7)},
  });
  const jpeg = piexif.insert(exif, photo.buffer.toString('binary'));
  return {...photo, buffer: Buffer.from(jpeg, 'binary')};
}

/** Resolves to the bytes of the file that an `img` locator shows. */
export async function readImageBytes(image) {
  const bytes = await image.evaluate(async ({src}) => [
    ...new Uint8Array(await (await window.top.fetch(src)).arrayBuffer()),
  ]);
  return Buffer.from(bytes);
}

export function getImageSize(image) {
  return image.evaluate(async element => {
    await element.decode();
    return [element.naturalWidth, element.naturalHeight];
  });
}

/** Resolves to the #RRGGBB at fractions `[x, y]` of an `img` locator's size. */
export function getPixelColor(image, fractions) {
  return image.evaluate(async (element, [x, y]) => {
    await element.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    const left = Math.round(x * element.naturalWidth);
    const top = Math.round(y * element.naturalHeight);
    context.drawImage(element, -left, -top);
    const channels = [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
    const digits = channels.map(value => value.toString(16).padStart(2, '0'));
    return `#${digits.join('').toUpperCase()}`;
  }, fractions);
}
