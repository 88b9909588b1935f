// Lite's limits refuse only something new; restored notes keep what they have.
export const LITE_MAX_LOCKED_FOLDERS = 5;
export const LITE_MAX_SYNCED_NOTES = 50;
export const LITE_BACKGROUND_IDS = [
  'plain',
  'journal',
  'picnic',
  'dawn',
  'chalk',
  'sticky',
  'sticky-pink',
  'sticky-green',
  'sticky-blue',
  'sticky-lilac',
];

export const EDITION_LABELS = {lite: 'Lite', full: 'Full'};

export const EDITION_LIMITS = {
  lockedFolders: {
    label: 'Folders with a passcode',
    lite: String(LITE_MAX_LOCKED_FOLDERS),
    full: 'No limit',
    explanation: `Lite puts a passcode on up to ${LITE_MAX_LOCKED_FOLDERS} folders. Remove one, or get Full to lock as many as you like.`,
  },
  backgrounds: {
    label: 'Backgrounds',
    lite: String(LITE_BACKGROUND_IDS.length),
    full: 'All',
    explanation: `Lite has ${LITE_BACKGROUND_IDS.length} backgrounds. Full has all of them, and takes your own photos too.`,
  },
  syncedNotes: {
    label: 'Notes in Cloud Sync',
    lite: String(LITE_MAX_SYNCED_NOTES),
    full: 'No limit',
    explanation: `Lite syncs the first ${LITE_MAX_SYNCED_NOTES} notes. Full syncs all of them.`,
  },
};
