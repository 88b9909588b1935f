/** Reclaims space only: every read checks expires_at itself. */
export async function deleteExpiredRows(db) {
  await db.query(
    `DELETE FROM sessions WHERE expires_at < now();
     DELETE FROM rate_limits WHERE expires_at < now();
     DELETE FROM oauth_states WHERE expires_at < now();`,
  );
}
