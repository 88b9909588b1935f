import {when} from 'mobx';

const NATIVE_DISMISSAL_MS = 150;

/**
 * Await this before opening a picker or a composer. iOS would present it on a
 * sheet that is still closing, and then dismiss the two together.
 */
export async function waitForSheetDismissal(sheets) {
  await when(() => sheets.stack.length === 0);
  await new Promise(resolve => setTimeout(resolve, NATIVE_DISMISSAL_MS));
}
