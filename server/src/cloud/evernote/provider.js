import Evernote from 'evernote';
import {CloudError} from '../cloud_error.js';
import {EvernoteClient} from './evernote_client.js';

/** The SDK's OAuth 1.0a client, addressed by a base URL instead of a host. */
class OAuthClient extends Evernote.Client {
  #serviceUrl;

  constructor({serviceUrl, ...keys}) {
    super({...keys, sandbox: false});
    this.#serviceUrl = serviceUrl;
  }

  getEndpoint(path) {
    return `${this.#serviceUrl}/${path}`;
  }
}

/** Promisifies a token request, whose callback has three results. */
function requestToken(sendRequest) {
  return new Promise((resolve, reject) =>
    sendRequest((error, token, tokenSecret, results) => {
      if (token) {
        resolve({token, tokenSecret, results});
      } else {
        const code = error?.statusCode === 401 ? 'rejected' : 'unavailable';
        reject(new CloudError(code, `OAuth status ${error?.statusCode}`));
      }
    }),
  );
}

export function createEvernoteProvider({
  consumerKey,
  consumerSecret,
  serviceUrl = 'https://www.evernote.com',
}) {
  const createOAuthClient = () =>
    new OAuthClient({consumerKey, consumerSecret, serviceUrl});

  return {
    codeParameter: 'oauth_verifier',

    async startAuthorization({callbackUrl, state}) {
      const client = createOAuthClient();
      // OAuth 1.0a has no state parameter, but keeps the callback's query.
      const {token, tokenSecret} = await requestToken(callback =>
        client.getRequestToken(`${callbackUrl}?state=${state}`, callback),
      );
      return {
        authorizationUrl: client.getAuthorizeUrl(token),
        secret: {token, tokenSecret},
      };
    },

    async finishAuthorization({code, secret}) {
      const client = createOAuthClient();
      const {token, results} = await requestToken(callback =>
        client.getAccessToken(secret.token, secret.tokenSecret, code, callback),
      );
      return {token, noteStoreUrl: results.edam_noteStoreUrl};
    },

    createClient({credentials, signal}) {
      const userStoreUrl = `${serviceUrl}/edam/user`;
      return new EvernoteClient({...credentials, userStoreUrl, signal});
    },
  };
}
