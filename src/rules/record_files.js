// The files that a folder or note record references.
import {buildPhotoThemeId, getPhotoFileUri} from '../theme/backgrounds/photo';

export function listFileUris({themeId, attachments = []}) {
  const fileUris = [
    getPhotoFileUri(themeId),
    ...attachments.flatMap(({fileUri, thumbnailUri}) => [
      fileUri,
      thumbnailUri,
    ]),
  ];
  return [...new Set(fileUris.filter(Boolean))];
}

/** Returns `record` with each file URI replaced by `mapUri(fileUri)`. */
export function mapFileUris(record, mapUri) {
  const photoUri = getPhotoFileUri(record.themeId);
  return {
    ...record,
    ...(photoUri && {themeId: buildPhotoThemeId(mapUri(photoUri))}),
    ...(record.attachments && {
      attachments: record.attachments.map(attachment => ({
        ...attachment,
        fileUri: mapUri(attachment.fileUri),
        thumbnailUri: mapUri(attachment.thumbnailUri),
      })),
    }),
  };
}
