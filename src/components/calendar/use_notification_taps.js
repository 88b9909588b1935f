export function useNotificationTaps() {}
