export function ForgotPasscodeButton() {
  return null;
}
