import {createElement, waitForEvent} from '../dom';

/** Opens the browser's print dialog on `html`, from a hidden frame. */
export async function printHtml({html}) {
  const frame = createElement('iframe', {
    hidden: true,
    srcdoc: html,
  });
  document.body.append(frame);
  await waitForEvent(frame, 'load');
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
  frame.contentWindow.print();
}
