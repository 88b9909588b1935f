export const MEDIA_SERVICES = {
  // Both take 'camera', 'photos' or 'location'. isGranted never prompts;
  // request prompts if the system allows it. Both resolve to a boolean.
  permissions: ['isGranted', 'request'],

  // pick('camera' | 'photos', {isMultiple}) resolves to temporary files as
  // [{url, mimeType, byteCount, pixelCount}], and to [] if cancelled.
  // discard(url) deletes one of them.
  photos: ['pick', 'discard'],

  // decode(url) applies the EXIF orientation and resolves to {width, height,
  // save, release}. save(path, {crop, size, format}) writes the pixels of
  // `crop` ({x, y, width, height}) as 'jpg' or 'png', with no metadata.
  // captureSvg(svg) resolves to the base64 PNG of a mounted Svg.
  images: ['decode', 'captureSvg'],

  // getPosition() resolves to {lat, lng}, or to null if there is no fix.
  location: ['getPosition'],

  // readPack(fileName) resolves to the text of a file in assets/map/.
  mapTiles: ['readPack'],

  // composeMail({subject, html, text, files}), composeSms({text, files}) and
  // print({title, html}). Each of `files` is {path, name}.
  sharing: ['composeMail', 'composeSms', 'print'],

  // isOnline() resolves to a boolean.
  network: ['isOnline'],
};
