export function createEntitlements(edition = 'full') {
  const entitlements = {
    edition,
    getEdition: async () => entitlements.edition,
    async purchaseFull() {
      entitlements.edition = 'full';
    },
    restore: async () => entitlements.edition,
  };
  return entitlements;
}

export function createBackupServices() {
  return {entitlements: createEntitlements()};
}
