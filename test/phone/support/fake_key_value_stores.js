/** The native half of async-storage. */
export function createAsyncStorageModule() {
  const values = new Map();
  return {
    getValues: async (database, keys) =>
      keys.map(key => ({key, value: values.get(key)})),
    setValues: async (database, entries) =>
      entries.forEach(({key, value}) => values.set(key, value)),
    removeValues: async (database, keys) =>
      keys.forEach(key => values.delete(key)),
  };
}

/** The native half of react-native-keychain, on a phone without biometrics. */
export function createKeychainModule() {
  const credentials = new Map();
  return {
    getGenericPasswordForOptions: async ({service}) =>
      credentials.get(service) ?? false,
    setGenericPasswordForOptions: async ({service}, username, password) =>
      credentials.set(service, {username, password}),
    resetGenericPasswordForOptions: async ({service}) =>
      credentials.delete(service),
    getSupportedBiometryType: async () => null,
  };
}
