const prompts = {
  confirmPasscode: async () => true,
  unlockFolder: async () => true,
  async managePasscode() {},
};

export function usePasscodePrompts() {
  return prompts;
}
