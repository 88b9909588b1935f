import fs from 'node:fs/promises';

/** A picked photo whose "pixels" are the JSON of its dimensions. */
export function createTestPhoto({width = 4000, height = 3000, ...fields} = {}) {
  return {
    url: JSON.stringify({width, height}),
    mimeType: 'image/jpeg',
    byteCount: 1000,
    pixelCount: width * height,
    ...fields,
  };
}

function createPermissions() {
  const deniedNames = new Set();
  const isGranted = async name => !deniedNames.has(name);
  return {deniedNames, isGranted, request: isGranted};
}

function createPhotos() {
  const nextPhotos = [];
  const discardedUrls = [];
  return {
    nextPhotos,
    discardedUrls,
    pick: async () => nextPhotos.splice(0),
    discard: async url => discardedUrls.push(url),
  };
}

/** Writes each save's options as the file. Real pixels are tested in Chromium. */
function createImages(files) {
  return {
    decode: async url => ({
      ...JSON.parse(url),
      save: (path, options) =>
        files.writeBytes(path, Buffer.from(JSON.stringify(options))),
      release() {},
    }),
    captureSvg: svg => new Promise(resolve => svg.toDataURL(resolve)),
  };
}

function createSharing() {
  const outputs = [];
  const recordOutput = async output => outputs.push(output);
  return {
    outputs,
    composeMail: recordOutput,
    composeSms: recordOutput,
    print: recordOutput,
  };
}

export function createMediaServices({files}) {
  return {
    permissions: createPermissions(),
    photos: createPhotos(),
    images: createImages(files),
    location: {getPosition: async () => null},
    mapTiles: {readPack: name => fs.readFile(`assets/map/${name}`, 'utf8')},
    sharing: createSharing(),
    network: {isOnline: async () => true},
  };
}
