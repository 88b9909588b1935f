import {queryFirst, queryRows} from '../db/pool.js';
import {INBOX_PAGE_SIZE} from '../limits.js';

const SUMMARY_COLUMNS = `id, title, status,
  (SELECT handle FROM users WHERE users.id = sender_id) AS "fromUser",
  byte_count AS "byteCount",
  round(extract(epoch FROM created_at) * 1000)::float8 AS "createdAt"`;

/** Returns one page of waiting transfers, newest first, without payloads. */
export async function listInbox(
  db,
  recipientId,
  cursor = Number.MAX_SAFE_INTEGER,
) {
  // One extra row tells whether there is another page.
  const rows = await queryRows(
    db,
    `SELECT serial, ${SUMMARY_COLUMNS} FROM transfers
     WHERE recipient_id = $1 AND status = 'sent' AND serial < $2
     ORDER BY serial DESC LIMIT $3`,
    [recipientId, cursor, INBOX_PAGE_SIZE + 1],
  );
  const {totalCount} = await queryFirst(
    db,
    `SELECT count(*)::int AS "totalCount" FROM transfers
     WHERE recipient_id = $1 AND status = 'sent'`,
    [recipientId],
  );
  const page = rows.slice(0, INBOX_PAGE_SIZE);
  return {
    transfers: page.map(({serial, ...summary}) => summary),
    nextCursor: rows.length > page.length ? page.at(-1).serial : null,
    totalCount,
  };
}

export function getWaitingTransfer(db, recipientId, transferId) {
  return queryFirst(
    db,
    `SELECT ${SUMMARY_COLUMNS}, payload_json AS "payloadJson" FROM transfers
     WHERE id = $1 AND recipient_id = $2 AND status = 'sent'`,
    [transferId, recipientId],
  );
}

/**
 * Drops the content and returns `{id, status}`, or null for an unknown id. The
 * first status is final, so a repeated call succeeds and changes nothing.
 */
export function resolveTransfer(db, recipientId, transferId, status) {
  return queryFirst(
    db,
    `UPDATE transfers SET title = NULL, payload_json = NULL,
       status = CASE status WHEN 'sent' THEN $3 ELSE status END
     WHERE id = $1 AND recipient_id = $2 RETURNING id, status`,
    [transferId, recipientId, status],
  );
}
