import {createHash} from 'node:crypto';
import express from 'express';
import {createApp} from '../../server/src/app.js';
import {createEvernoteProvider} from '../../server/src/cloud/evernote/provider.js';
import {createGoogleProvider} from '../../server/src/cloud/google/provider.js';
import {createEvernoteStandIn} from './stand_ins/evernote/index.mjs';
import {EVERNOTE_KEYS} from './stand_ins/evernote/oauth.mjs';
import {createGoogleStandIn} from './stand_ins/google/index.mjs';
import {GOOGLE_KEYS} from './stand_ins/google/oauth.mjs';

// Not a secret: it encrypts only the stand-ins' tokens.
const ENCRYPTION_KEY = createHash('sha256').update('development').digest();

// Stands in for tuckleaf://sync by handing its URL to the preview.
const APP_LINK_PAGE = '<script>parent.postMessage(location.href, "*")</script>';

/**
 * Returns an Express app, to be served at `origin`, with the real server under
 * /api and its real cloud clients pointed at the stand-ins under /stand-ins.
 */
export function createDevBackend({origin, ...appOptions}) {
  const googleUrl = `${origin}/stand-ins/google`;
  const evernoteUrl = `${origin}/stand-ins/evernote`;
  const api = createApp({
    encryptionKey: ENCRYPTION_KEY,
    publicUrl: `${origin}/api`,
    appRedirectUrl: `${origin}/stand-ins/app-link`,
    providers: {
      google: createGoogleProvider({
        ...GOOGLE_KEYS,
        rootUrl: googleUrl,
        endpoints: {
          oauth2AuthBaseUrl: `${googleUrl}/auth`,
          oauth2TokenUrl: `${googleUrl}/token`,
          oauth2RevokeUrl: `${googleUrl}/revoke`,
        },
      }),
      evernote: createEvernoteProvider({
        ...EVERNOTE_KEYS,
        serviceUrl: evernoteUrl,
      }),
    },
    ...appOptions,
  });
  return express()
    .use('/api', api)
    .use('/stand-ins/google', createGoogleStandIn())
    .use('/stand-ins/evernote', createEvernoteStandIn(evernoteUrl))
    .get('/stand-ins/app-link', (request, response) =>
      response.send(APP_LINK_PAGE),
    );
}
