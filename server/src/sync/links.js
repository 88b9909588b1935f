// A link's `key` is `{userId, target, noteId}`.
import {queryFirst} from '../db/pool.js';

const KEY_CONDITION = 'user_id = $1 AND target = $2 AND note_id = $3';

const toKeyParameters = ({userId, target, noteId}) => [userId, target, noteId];

/**
 * Returns the link, or null while another run holds its lease. Unlike a lock,
 * a lease needs no open connection while the remote service responds.
 */
export function acquireLink(db, key, durationMs) {
  return queryFirst(
    db,
    `INSERT INTO sync_links AS link (user_id, target, note_id, leased_until)
     VALUES ($1, $2, $3, now() + $4 * interval '1 millisecond')
     ON CONFLICT (user_id, target, note_id)
     DO UPDATE SET leased_until = excluded.leased_until
       WHERE link.leased_until IS NULL OR link.leased_until < now()
     RETURNING replica_id AS "replicaId", remote_id AS "remoteId",
       remote_hash AS "remoteHash", source_hash AS "sourceHash",
       has_conflict AS "hasConflict"`,
    [...toKeyParameters(key), durationMs],
  );
}

export async function updateLink(db, key, link) {
  const {replicaId, remoteId, remoteHash, sourceHash, hasConflict} = link;
  const values = [replicaId, remoteId, remoteHash, sourceHash, hasConflict];
  await db.query(
    `UPDATE sync_links SET replica_id = $4, remote_id = $5, remote_hash = $6,
       source_hash = $7, has_conflict = $8
     WHERE ${KEY_CONDITION}`,
    [...toKeyParameters(key), ...values],
  );
}

export async function releaseLink(db, key) {
  await db.query(
    `UPDATE sync_links SET leased_until = NULL WHERE ${KEY_CONDITION}`,
    toKeyParameters(key),
  );
}
