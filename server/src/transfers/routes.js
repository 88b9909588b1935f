import express from 'express';
import * as v from 'valibot';
import {handleSchema} from '../accounts/schemas.js';
import {requireSession} from '../accounts/sessions.js';
import {HttpError} from '../http/errors.js';
import {parseJsonBody} from '../http/json_body.js';
import {parseInput} from '../http/validation.js';
import {MAX_TITLE_LENGTH, MAX_TRANSFER_BYTES} from '../limits.js';
import {toSingleLine} from '../text.js';
import {getWaitingTransfer, listInbox, resolveTransfer} from './inbox.js';
import {sendTransfer} from './sending.js';

// Escaping payloadJson as a JSON string can double its length.
const MAX_REQUEST_BYTES = 2.1 * MAX_TRANSFER_BYTES;

const uuidSchema = v.pipe(v.string(), v.uuid());

const transferSchema = v.object({
  idempotencyKey: uuidSchema,
  toUser: handleSchema,
  title: v.pipe(
    v.string(),
    v.transform(title => toSingleLine(title, MAX_TITLE_LENGTH)),
  ),
  // Opaque here; the recipient's app validates it. PostgreSQL can store neither
  // NUL nor a lone surrogate, both of which JSON.stringify escapes.
  payloadJson: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.excludes('\0'),
    v.check(text => text.isWellFormed()),
  ),
});

const inboxQuerySchema = v.object({
  cursor: v.optional(v.pipe(v.string(), v.digits(), v.maxLength(18))),
});

const statusSchema = v.object({status: v.picklist(['imported', 'discarded'])});

function assertFound(transfer) {
  if (!transfer) {
    const message = 'This note is no longer in your Inbox.';
    throw new HttpError(404, 'unknown_transfer', message);
  }
}

export function createTransferRouter(pool) {
  const router = express.Router();
  router.use(requireSession(pool));

  router.post(
    '/',
    parseJsonBody(MAX_REQUEST_BYTES),
    async (request, response) => {
      const input = parseInput(transferSchema, request.body);
      const {isNew, ...transfer} = await sendTransfer(
        pool,
        request.user.id,
        input,
      );
      response.status(isNew ? 201 : 200).json(transfer);
    },
  );

  router.get('/inbox', async (request, response) => {
    const {cursor} = parseInput(inboxQuerySchema, request.query);
    response.json(await listInbox(pool, request.user.id, cursor));
  });

  router.get('/:id', async (request, response) => {
    const id = parseInput(uuidSchema, request.params.id);
    const transfer = await getWaitingTransfer(pool, request.user.id, id);
    assertFound(transfer);
    response.json({...transfer, toUser: request.user.handle});
  });

  router.post('/:id/status', parseJsonBody(), async (request, response) => {
    const id = parseInput(uuidSchema, request.params.id);
    const {status} = parseInput(statusSchema, request.body);
    const transfer = await resolveTransfer(pool, request.user.id, id, status);
    assertFound(transfer);
    response.json(transfer);
  });

  return router;
}
