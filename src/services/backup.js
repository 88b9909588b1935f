export const BACKUP_SERVICES = {
  // getEdition() resolves to 'lite' or 'full', and is read again after the
  // other two.
  entitlements: ['getEdition', 'purchaseFull', 'restore'],
};
