// A library is one directory: a database and the files that its rows name.
export const LIBRARIES_DIRECTORY = 'libraries';

export function getLibraryDirectory(libraryId) {
  return `${LIBRARIES_DIRECTORY}/${libraryId}`;
}
