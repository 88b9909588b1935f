export function createTransferServices() {
  return {};
}
