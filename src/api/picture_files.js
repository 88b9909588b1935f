import {Buffer} from 'buffer';
import sumBy from 'lodash/sumBy';
import {UserError} from '../rules/user_error';

/** Reads the picture files of the library in `directory` as base64. */
export function openPictureFiles(files, directory) {
  async function getFileSize(fileUri) {
    const path = `${directory}/${fileUri}`;
    if (!(await files.exists(path))) {
      throw new UserError(
        'A picture in this note is missing. Delete it and try again.',
      );
    }
    return files.getSize(path);
  }

  return {
    /** Returns the total length of the base64 text without reading any file. */
    async getEncodedSize(fileUris) {
      const sizes = await Promise.all(fileUris.map(getFileSize));
      return sumBy(sizes, size => Math.ceil(size / 3) * 4);
    },

    /** Returns the base64 text by file URI. */
    async readEncoded(fileUris) {
      const textsByUri = {};
      for (const fileUri of fileUris) {
        const bytes = await files.readBytes(`${directory}/${fileUri}`);
        textsByUri[fileUri] = Buffer.from(bytes).toString('base64');
      }
      return textsByUri;
    },
  };
}
