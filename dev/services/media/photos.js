function chooseFiles(source, isMultiple) {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: 'image/*'});
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  } else {
    input.multiple = isMultiple;
  }
  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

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
  pick: async (source, {isMultiple}) =>
    Promise.all((await chooseFiles(source, isMultiple)).map(describeFile)),
  discard: async url => URL.revokeObjectURL(url),
};
