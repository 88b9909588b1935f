export function useFirstPasscodeAdvice() {
  return async function showFirstPasscodeAdvice() {};
}
