export const FOLDER_FIELDS = {name: 'Work', color: '#2F6BD0', icon: 'folder'};

export function buildAnniversary(fields) {
  return {isLunar: false, isLeapMonth: false, remindDaysBefore: 0, ...fields};
}

/** Returns an attachment row whose files are named after its `id`. */
export function buildAttachment(id, fields) {
  return {
    id,
    kind: 'photo',
    fileUri: `files/${id}.jpg`,
    thumbnailUri: `files/${id}-thumbnail.jpg`,
    width: 2048,
    height: 1536,
    ...fields,
  };
}

export const buildImageHtml = id => `<img data-attachment-id="${id}">`;

/** Returns the fields of a note that holds one map, pinned on Lisbon. */
export function buildPinnedNote(title, pinLabel) {
  const map = buildAttachment(crypto.randomUUID(), {
    kind: 'map',
    mapZoom: 7,
    pinLat: 38.7223,
    pinLng: -9.1393,
    pinLabel,
  });
  return {title, bodyHtml: buildImageHtml(map.id), attachments: [map]};
}
