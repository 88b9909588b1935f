/** Matches a plan step that reads notes without a bound on their date. */
export const UNBOUNDED_STEP_PATTERN =
  /SCAN (notes|anniversaries|diary_meta)|AUTOMATIC|\((done|isLunar|folderId)=\?\)/;

/** Returns SQLite's plans for the queries of `runQueries(db)`, a step a line. */
export async function explainQueries(db, runQueries) {
  const querySpy = jest.spyOn(db, 'query');
  await runQueries(db);
  const plans = await Promise.all(
    querySpy.mock.calls.map(([sql, parameters]) =>
      db.query(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans
    .flat()
    .map(step => step.detail)
    .join('\n');
}
