export function usePreloadEditor() {}
