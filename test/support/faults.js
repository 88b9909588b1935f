/** Makes the next write of `db` fail as it does on a full disk. */
export function failNextWrite(db) {
  jest
    .spyOn(db, 'batch')
    .mockRejectedValueOnce(new Error('database or disk is full'));
}
