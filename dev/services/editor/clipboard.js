async function readType(item, type) {
  return item?.types.includes(type) ? (await item.getType(type)).text() : null;
}

export const clipboard = {
  async read() {
    const [item] = await navigator.clipboard.read();
    return {
      html: await readType(item, 'text/html'),
      text: (await readType(item, 'text/plain')) ?? '',
    };
  },

  write: ({html, text}) =>
    navigator.clipboard.write([
      new ClipboardItem({'text/html': html, 'text/plain': text}),
    ]),
};
