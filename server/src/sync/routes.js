import express from 'express';
import * as v from 'valibot';
import {requireSession} from '../accounts/sessions.js';
import {parseJsonBody} from '../http/json_body.js';
import {parseInput} from '../http/validation.js';
import {
  MAX_SYNC_BATCH_NOTES,
  MAX_SYNC_REQUEST_BYTES,
  MAX_TITLE_LENGTH,
} from '../limits.js';
import {toSingleLine} from '../text.js';
import {CloudSync, TARGET_NAMES} from './cloud_sync.js';

// The app waits 10 s for a response. A slower upload continues until remoteMs,
// so that the next run finds it complete.
const DEFAULT_TIMEOUTS = {responseMs: 8000, remoteMs: 30000};

const noteSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/)),
  title: v.pipe(
    v.string(),
    v.transform(title => toSingleLine(title, MAX_TITLE_LENGTH) || 'Untitled'),
  ),
  html: v.pipe(v.string(), v.nonEmpty()),
  tags: v.array(v.string()),
});

const runSchema = v.object({
  replicaId: v.pipe(v.string(), v.uuid()),
  notes: v.pipe(v.array(noteSchema), v.maxLength(MAX_SYNC_BATCH_NOTES)),
});

const printableAsciiSchema = v.pipe(v.string(), v.regex(/^[ -~]+$/));

const grantSchema = v.object({state: v.string(), code: printableAsciiSchema});

// Drive pages by an opaque token, and Evernote by a 32-bit offset.
const CURSOR_SCHEMAS = {
  google: printableAsciiSchema,
  evernote: v.pipe(v.string(), v.digits(), v.maxLength(9)),
};

function createTargetRouter(options) {
  const {pool, providers, target, appRedirectUrl} = options;
  const router = express.Router();
  const parseRunBody = parseJsonBody(MAX_SYNC_REQUEST_BYTES);
  const pageQuerySchema = v.object({
    cursor: v.optional(CURSOR_SCHEMAS[target]),
  });
  const createSync = request =>
    new CloudSync({...options, userId: request.user.id});

  // The browser has no session, so it only hands the grant to the app, which
  // redeems it with its own. A link sent to someone else connects nothing.
  router.get('/callback', (request, response) => {
    const query = new URLSearchParams({
      state: request.query.state ?? '',
      code: request.query[providers[target]?.codeParameter] ?? '',
    });
    response.redirect(`${appRedirectUrl}?${query}`);
  });

  router.use(requireSession(pool));

  router.get('/status', async (request, response) => {
    response.json(await createSync(request).getStatus());
  });

  router.post('/connect', async (request, response) => {
    response.json(await createSync(request).startAuthorization());
  });

  router.post('/callback', parseJsonBody(), async (request, response) => {
    const grant = parseInput(grantSchema, request.body);
    response.json(await createSync(request).finishAuthorization(grant));
  });

  router.post('/disconnect', async (request, response) => {
    await createSync(request).disconnect();
    response.sendStatus(204);
  });

  router.get('/documents', async (request, response) => {
    const {cursor} = parseInput(pageQuerySchema, request.query);
    response.json(await createSync(request).listDocumentIds(cursor));
  });

  router.post('/run', parseRunBody, async (request, response) => {
    const batch = parseInput(runSchema, request.body);
    response.json({results: await createSync(request).syncNotes(batch)});
  });

  return router;
}

/**
 * `options` has `pool`, `logger`, `encryptionKey`, `publicUrl` and `providers`,
 * which maps each configured target to its provider.
 */
export function createSyncRouter({
  appRedirectUrl = 'tuckleaf://sync',
  timeouts = DEFAULT_TIMEOUTS,
  ...options
}) {
  const router = express.Router();
  for (const target of Object.keys(TARGET_NAMES)) {
    router.use(
      `/${target}`,
      createTargetRouter({...options, appRedirectUrl, timeouts, target}),
    );
  }
  return router;
}
