import {auth} from '@googleapis/drive';
import {CloudError} from '../cloud_error.js';
import {DriveClient} from './drive_client.js';
import {callGoogle} from './requests.js';

// Grants access only to the files that this app creates.
const SCOPE = 'https://www.googleapis.com/auth/drive.file';
const REQUEST_TIMEOUT_MS = 25000;

/** `rootUrl` and the OAuth `endpoints` default to Google's own. */
export function createGoogleProvider({
  clientId,
  clientSecret,
  rootUrl,
  endpoints,
}) {
  function createOAuthClient(redirectUri) {
    return new auth.OAuth2({
      clientId,
      clientSecret,
      redirectUri,
      endpoints,
      transporterOptions: {timeout: REQUEST_TIMEOUT_MS},
    });
  }

  return {
    codeParameter: 'code',

    async startAuthorization({callbackUrl, state}) {
      const client = createOAuthClient(callbackUrl);
      const {codeVerifier, codeChallenge} =
        await client.generateCodeVerifierAsync();
      const authorizationUrl = client.generateAuthUrl({
        scope: SCOPE,
        state,
        // Google issues a refresh token only with both of these.
        access_type: 'offline',
        prompt: 'consent',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return {authorizationUrl, secret: codeVerifier};
    },

    async finishAuthorization({callbackUrl, code, secret}) {
      const {tokens} = await callGoogle(() =>
        createOAuthClient(callbackUrl).getToken({code, codeVerifier: secret}),
      );
      if (!tokens.refresh_token) {
        throw new CloudError('revoked', 'token response has no refresh_token');
      }
      return tokens;
    },

    createClient({credentials, signal, onCredentialsChange}) {
      const client = createOAuthClient();
      client.setCredentials(credentials);
      // A refresh usually omits refresh_token, so the tokens are merged.
      client.on('tokens', tokens =>
        onCredentialsChange({...credentials, ...tokens}),
      );
      return new DriveClient(client, {
        rootUrl,
        signal,
        timeout: REQUEST_TIMEOUT_MS,
      });
    },
  };
}
