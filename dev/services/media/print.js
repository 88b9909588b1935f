/** Opens the browser's print dialog on `html`, from a hidden frame. */
export async function printHtml({html}) {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: html,
  });
  document.body.append(frame);
  await new Promise(resolve => frame.addEventListener('load', resolve));
  frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
  frame.contentWindow.print();
}
