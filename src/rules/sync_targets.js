export const SYNC_TARGET_LABELS = {google: 'Google Docs', evernote: 'Evernote'};
export const SYNC_TARGETS = Object.keys(SYNC_TARGET_LABELS);
