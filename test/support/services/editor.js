function createClipboard() {
  let content = {html: null, text: ''};
  return {
    read: async () => content,
    async write(newContent) {
      content = newContent;
    },
  };
}

export function createEditorServices() {
  return {clipboard: createClipboard()};
}
