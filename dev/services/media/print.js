export async function printHtml({html}) {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: html,
  });
  document.body.append(frame);
  await new Promise(resolve => frame.addEventListener('load', resolve));
  // In Chromium, print() returns when the dialog has closed.
  frame.contentWindow.print();
  frame.remove();
}
