import {createHmac, randomUUID} from 'node:crypto';
import express from 'express';
import {renderConsentPage} from '../pages.mjs';

export const EVERNOTE_KEYS = {
  consumerKey: 'stand-in',
  consumerSecret: 'stand-in',
};

const TOKEN_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

function parseAuthorizationHeader(header = '') {
  return Object.fromEntries(
    [...header.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, value]) => [
      name,
      decodeURIComponent(value),
    ]),
  );
}

/** Checks an OAuth 1.0a HMAC-SHA1 signature. */
function isSignatureValid(
  url,
  {oauth_signature, ...parameters},
  tokenSecret = '',
) {
  const parameterString = Object.entries(parameters)
    .map(entry => entry.map(encodeURIComponent).join('='))
    .sort()
    .join('&');
  const expectedSignature = createHmac(
    'sha1',
    `${EVERNOTE_KEYS.consumerSecret}&${tokenSecret}`,
  )
    .update(['POST', url, parameterString].map(encodeURIComponent).join('&'))
    .digest('base64');
  return oauth_signature === expectedSignature;
}

export function createOAuthRouter(accounts, serviceUrl) {
  const router = express.Router();
  const grantsByToken = new Map();

  function createRequestToken({oauth_callback: callbackUrl}) {
    const token = randomUUID();
    const grant = {callbackUrl, secret: randomUUID(), verifier: randomUUID()};
    grantsByToken.set(token, grant);
    return {
      oauth_token: token,
      oauth_token_secret: grant.secret,
      oauth_callback_confirmed: true,
    };
  }

  function createAccessToken({oauth_token, oauth_verifier}, grant) {
    grantsByToken.delete(oauth_token);
    if (!grant?.account || grant.verifier !== oauth_verifier) {
      return null;
    }
    return {
      oauth_token: grant.account.createToken('access'),
      oauth_token_secret: '',
      edam_noteStoreUrl: `${serviceUrl}/shard/s1/notestore`,
      edam_expires: Date.now() + TOKEN_LIFETIME_MS,
    };
  }

  router.post('/oauth', (request, response) => {
    const parameters = parseAuthorizationHeader(request.get('Authorization'));
    const grant = grantsByToken.get(parameters.oauth_token);
    const createToken = parameters.oauth_token
      ? createAccessToken
      : createRequestToken;
    const result =
      isSignatureValid(`${serviceUrl}/oauth`, parameters, grant?.secret) &&
      createToken(parameters, grant);
    if (result) {
      response.send(String(new URLSearchParams(result)));
    } else {
      response.sendStatus(401);
    }
  });

  router.get('/OAuth.action', (request, response) =>
    response.send(renderConsentPage('Evernote')),
  );

  router.post(
    '/OAuth.action',
    express.urlencoded(),
    ({query, body}, response) => {
      const grant = grantsByToken.get(query.oauth_token);
      const redirectUrl = new URL(grant.callbackUrl);
      redirectUrl.searchParams.set('oauth_token', query.oauth_token);
      if (body.decision === 'allow') {
        grant.account = accounts.getByName(body.account);
        redirectUrl.searchParams.set('oauth_verifier', grant.verifier);
      }
      response.redirect(redirectUrl.href);
    },
  );

  return router;
}
