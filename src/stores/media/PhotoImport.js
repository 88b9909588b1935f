import uniq from 'lodash/uniq';
import {PERMISSION_DENIED_MESSAGES} from '../../rules/permission_messages';
import {assertPhotoSize} from '../../rules/pictures';
import {getUserMessage} from '../../rules/user_error';
import {BaseModel} from '../models/BaseModel';
import {writePictureFiles} from './picture_files';

// JPEG would turn the transparent pixels of these formats black.
const TRANSPARENT_MIME_TYPES = ['image/gif', 'image/png', 'image/webp'];

function formatFailures(errors, photoCount) {
  const subject =
    photoCount === 1 ? 'the photo' : `${errors.length} of ${photoCount} photos`;
  const reasons = uniq(errors.map(getUserMessage));
  return [`Couldn’t add ${subject}.`, ...reasons].join(' ');
}

/** The part of MediaStore that turns picked photos into stored files. */
export const PhotoImport = BaseModel.named('PhotoImport').actions(self => {
  async function importPhoto(photo) {
    const {url, mimeType} = photo;
    try {
      assertPhotoSize(photo);
      const format = TRANSPARENT_MIME_TYPES.includes(mimeType) ? 'png' : 'jpg';
      const picture = await writePictureFiles(self.root.library, {url, format});
      return {...picture, kind: 'photo'};
    } finally {
      // The picker's copy still has the photo's location.
      await self.services.photos.discard(url);
    }
  }

  return {
    /** `source` is 'camera' or 'photos'. Shows a failure and resolves to []. */
    async pickPhotos(source, options) {
      const {locks, toasts} = self.root;
      try {
        return await locks.runSystemPrompt(() =>
          self.services.photos.pick(source, options),
        );
      } catch (error) {
        toasts.showError(error);
        return [];
      }
    },

    /** Resolves to the attachments of the usable photos; reports the others. */
    async importPhotos(photos) {
      const {toasts} = self.root;
      const attachments = [];
      const errors = [];
      // One at a time, because a decoded photo can take hundreds of megabytes.
      for (const [index, photo] of photos.entries()) {
        toasts.show(`Adding photo ${index + 1} of ${photos.length}…`);
        try {
          attachments.push(await importPhoto(photo));
        } catch (error) {
          errors.push(error);
        }
        toasts.dismiss();
      }
      if (errors.length > 0) {
        toasts.show(formatFailures(errors, photos.length));
      }
      return attachments;
    },

    /** Resolves to a file URI, or to null after showing why there is none. */
    async pickBackgroundPhoto() {
      if (!(await self.permissions.request('photos'))) {
        self.root.toasts.show(PERMISSION_DENIED_MESSAGES.photos, {
          label: 'Open Settings',
          onPress: self.services.links.openSystemSettings,
        });
        return null;
      }
      const photos = await self.pickPhotos('photos', {isMultiple: false});
      const [attachment] = await self.importPhotos(photos);
      return attachment?.fileUri ?? null;
    },
  };
});
