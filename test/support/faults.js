const createDiskFullError = () => new Error('database or disk is full');

/** Makes the next write of `db` fail as it does on a full disk. */
export function failNextWrite(db) {
  jest.spyOn(db, 'batch').mockRejectedValueOnce(createDiskFullError());
}

/** Makes every write of `db` fail, until the returned function is called. */
export function failAllWrites(db) {
  const batch = jest
    .spyOn(db, 'batch')
    .mockRejectedValue(createDiskFullError());
  return () => batch.mockRestore();
}

/** Makes every `writeBytes` of a files service fail as it does on a full disk. */
export function failFileWrites(files) {
  jest.spyOn(files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
}
