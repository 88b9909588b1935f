import {chooseFiles} from '../browser_files';

/** Loading an image reads its dimensions without decoding its pixels. */
async function describeFile(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await new Promise(resolve =>
    Object.assign(image, {onload: resolve, onerror: resolve}),
  );
  return {
    url: image.src,
    mimeType: file.type,
    byteCount: file.size,
    pixelCount: image.naturalWidth * image.naturalHeight,
  };
}

export const photos = {
  async pick(source, {isMultiple}) {
    const files = await chooseFiles({
      accept: 'image/*',
      ...(source === 'camera'
        ? {capture: 'environment'}
        : {multiple: isMultiple}),
    });
    return Promise.all(files.map(describeFile));
  },
  discard: async url => URL.revokeObjectURL(url),
};
