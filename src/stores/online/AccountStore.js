import {createApiClient} from '../../api/client';
import {
  deleteLibraryUser,
  getLibraryUserId,
  setLibraryUserId,
} from '../../db/library_user';
import {BaseModel} from '../models/BaseModel';

const SESSION_SECRET_NAME = 'session';

/** The signed-in user. `session` is the server's `{user, token}`. */
export const AccountStore = BaseModel.named('AccountStore')
  .volatile(() => ({session: null}))
  .views(self => ({
    get is_signed_in() {
      return self.session !== null;
    },
    get user_id() {
      return self.session?.user.id ?? null;
    },
    get handle() {
      return self.session?.user.handle;
    },
    get api() {
      const {session} = self;
      return createApiClient(self.services.backend, {
        token: session?.token,
        onSessionEnd: error => self.handleSessionEnd(session, error),
      });
    },
  }))
  .actions(self => {
    async function storeSession(session) {
      const {online, toasts} = self.root;
      await setLibraryUserId(self.db, session.user.id);
      await self.services.keychain.setSecret(
        SESSION_SECRET_NAME,
        JSON.stringify(session),
      );
      self.setSession(session);
      toasts.reportFailure(online.refresh());
    }

    return {
      setSession(session) {
        self.session = session;
        self.root.online.inbox.reset();
      },

      /**
       * A session counts only in the library that it began in. Anyone can start
       * a new library, and on iOS the keychain outlives the app.
       */
      async load() {
        self.setSession(null);
        const userId = await getLibraryUserId(self.db);
        const session = JSON.parse(
          await self.services.keychain.getSecret(SESSION_SECRET_NAME),
        );
        if (session?.user.id === userId) {
          self.setSession(session);
        } else if (session) {
          await self.clearSession();
        }
      },

      async clearSession() {
        await self.services.keychain.removeSecret(SESSION_SECRET_NAME);
        self.setSession(null);
      },

      /** A late response for an earlier session must not end the current one. */
      async handleSessionEnd(session, error) {
        if (session === self.session) {
          await self.clearSession();
          self.root.toasts.showError(error);
        }
      },

      async signUp(credentials) {
        await storeSession(await self.api.signUp(credentials));
      },

      async signIn(credentials) {
        await storeSession(await self.api.signIn(credentials));
      },

      /** Works offline too: the token is then deleted here and left to expire. */
      async signOut() {
        const {api} = self;
        await self.clearSession();
        await Promise.allSettled([api.signOut()]);
      },

      async deleteAccount(password) {
        const {api, db, user_id: userId} = self;
        await api.deleteAccount(password);
        await deleteLibraryUser(db, userId);
        await self.clearSession();
      },
    };
  });
