import {createHash, randomUUID} from 'node:crypto';
import express from 'express';
import {renderConsentPage} from '../pages.mjs';

export const GOOGLE_KEYS = {clientId: 'stand-in', clientSecret: 'stand-in'};

// Below the client's refresh threshold, so that every run refreshes its token.
const TOKEN_LIFETIME_SECONDS = 60;

function createAccessToken(account) {
  return {
    access_token: account.createToken('access'),
    expires_in: TOKEN_LIFETIME_SECONDS,
    token_type: 'Bearer',
  };
}

export function createOAuthRouter(accounts) {
  const router = express.Router();
  const parseForm = express.urlencoded();
  const grantsByCode = new Map();

  function redeemCode({code, code_verifier = '', redirect_uri}) {
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    const challenge = createHash('sha256')
      .update(code_verifier)
      .digest('base64url');
    if (
      grant?.code_challenge !== challenge ||
      grant.redirect_uri !== redirect_uri
    ) {
      return null;
    }
    const isOffline =
      grant.access_type === 'offline' && grant.prompt === 'consent';
    return {
      ...createAccessToken(grant.account),
      ...(isOffline && {refresh_token: grant.account.createToken('refresh')}),
    };
  }

  function redeemRefreshToken({refresh_token}) {
    const account = accounts.getByToken('refresh', refresh_token);
    return account && createAccessToken(account);
  }

  router.get('/auth', (request, response) =>
    response.send(renderConsentPage('Google')),
  );

  router.post('/auth', parseForm, ({query, body}, response) => {
    const code = randomUUID();
    const isAllowed = body.decision === 'allow';
    if (isAllowed) {
      grantsByCode.set(code, {
        ...query,
        account: accounts.getByName(body.account),
      });
    }
    const result = new URLSearchParams({
      state: query.state,
      ...(isAllowed ? {code} : {error: 'access_denied'}),
    });
    response.redirect(`${query.redirect_uri}?${result}`);
  });

  router.post('/token', parseForm, ({body}, response) => {
    if (body.client_secret !== GOOGLE_KEYS.clientSecret) {
      response.status(401).json({error: 'invalid_client'});
      return;
    }
    const tokens =
      body.grant_type === 'refresh_token'
        ? redeemRefreshToken(body)
        : redeemCode(body);
    response
      .status(tokens ? 200 : 400)
      .json(tokens ?? {error: 'invalid_grant'});
  });

  router.post('/revoke', ({query}, response) => {
    const account = accounts.getByToken('refresh', query.token);
    account?.revokeTokens();
    response
      .status(account ? 200 : 400)
      .json(account ? {} : {error: 'invalid_token'});
  });

  return router;
}
