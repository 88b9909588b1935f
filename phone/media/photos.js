import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {UserError} from '../../src/rules/user_error';
import {waitForModalDismissal} from '../platform/modal_dismissal';

const NO_SELECTION_LIMIT = 0;

export const photos = {
  async pick(source, {isMultiple}) {
    await waitForModalDismissal();
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker({
      mediaType: 'photo',
      selectionLimit: isMultiple ? NO_SELECTION_LIMIT : 1,
    });
    if (errorCode === 'camera_unavailable') {
      throw new UserError('This device has no camera.');
    }
    if (errorCode) {
      throw new Error(
        `Picker "${source}" failed: ${errorCode} ${errorMessage}`,
      );
    }
    return assets.map(({uri, type, fileSize, width, height}) => ({
      url: uri,
      mimeType: type,
      byteCount: fileSize,
      pixelCount: width * height,
    }));
  },

  // On both systems the picker returns a copy in the app's temporary storage.
  discard: url => unlink(decodeURI(url)),
};
