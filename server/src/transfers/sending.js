import {getUserByHandle} from '../accounts/users.js';
import {queryFirst, runTransaction} from '../db/pool.js';
import {HttpError} from '../http/errors.js';
import {
  MAX_TRANSFER_BYTES,
  MAX_WAITING_BYTES,
  MAX_WAITING_PER_RECIPIENT,
  MAX_WAITING_TRANSFERS,
} from '../limits.js';

async function assertWithinQuota(db, senderId, recipient, byteCount) {
  const waiting = await queryFirst(
    db,
    `SELECT count(*)::int AS "totalCount",
       count(*) FILTER (WHERE recipient_id = $2)::int AS "recipientCount",
       coalesce(sum(byte_count), 0)::int AS "byteCount"
     FROM transfers WHERE sender_id = $1 AND status = 'sent'`,
    [senderId, recipient.id],
  );
  if (waiting.recipientCount >= MAX_WAITING_PER_RECIPIENT) {
    const message = `${recipient.handle} already has ${MAX_WAITING_PER_RECIPIENT} notes from you waiting.`;
    throw new HttpError(429, 'quota_exceeded', message);
  }
  if (
    waiting.totalCount >= MAX_WAITING_TRANSFERS ||
    waiting.byteCount + byteCount > MAX_WAITING_BYTES
  ) {
    const message = 'Too many of your notes are waiting to be imported.';
    throw new HttpError(429, 'quota_exceeded', message);
  }
}

/**
 * Stores a transfer once for each `idempotencyKey` of a sender, and returns
 * `{id, status, isNew}`.
 */
export function sendTransfer(pool, senderId, transfer) {
  const {idempotencyKey, toUser, title, payloadJson} = transfer;
  const byteCount = Buffer.byteLength(payloadJson);
  if (byteCount > MAX_TRANSFER_BYTES) {
    throw new HttpError(413, 'too_large', 'A transfer holds up to 10 MB.');
  }
  return runTransaction(pool, async db => {
    // Serializes one sender's requests, across instances, until the commit.
    await queryFirst(db, 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
      senderId,
    ]);
    const existing = await queryFirst(
      db,
      `SELECT id, status FROM transfers
       WHERE sender_id = $1 AND idempotency_key = $2`,
      [senderId, idempotencyKey],
    );
    if (existing) {
      return {...existing, isNew: false};
    }
    const recipient = await getUserByHandle(db, toUser);
    await assertWithinQuota(db, senderId, recipient, byteCount);
    const inserted = await queryFirst(
      db,
      `INSERT INTO transfers
         (sender_id, recipient_id, idempotency_key, byte_count, title, payload_json)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, status`,
      [senderId, recipient.id, idempotencyKey, byteCount, title, payloadJson],
    );
    return {...inserted, isNew: true};
  });
}
