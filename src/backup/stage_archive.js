import {getLibrarySummary} from '../db/library_summary';
import {createId} from '../utils/ids';
import {
  deleteDisposableLibrary,
  markDisposable,
  withLibrary,
} from './libraries';
import {loadRecords} from './load_records';
import {scaleProgress} from './progress';
import {unpackArchive} from './unpack_archive';

const UNPACK_FRACTION = 0.5;

/**
 * Checks a whole archive by building a disposable library from it. `archive` is
 * from openArchive and `cipher` from openCipher. No other library is touched.
 */
export async function stageArchive(
  services,
  {archive, cipher, onProgress = () => {}},
) {
  const libraryId = createId();
  await markDisposable(services.files, libraryId);
  try {
    return await withLibrary(services, libraryId, async ({db, directory}) => {
      await unpackArchive(services, {
        archive,
        cipher,
        directory,
        onProgress: scaleProgress(onProgress, 0, UNPACK_FRACTION),
      });
      const {hasAppPasscode, settings, folders} = await loadRecords(
        services.files,
        {
          db,
          directory,
          onProgress: scaleProgress(onProgress, UNPACK_FRACTION, 1),
        },
      );
      return {
        libraryId,
        createdAt: archive.manifest.createdAt,
        summary: await getLibrarySummary(db),
        hasAppPasscode,
        settings,
        folders,
      };
    });
  } catch (error) {
    await deleteDisposableLibrary(services, libraryId);
    throw error;
  }
}
