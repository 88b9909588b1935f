import {getStringAsync, setStringAsync, StringFormat} from 'expo-clipboard';

const readHtml = () => getStringAsync({preferredFormat: StringFormat.HTML});

// iOS rewrites HTML through NSAttributedString, which drops ticks and pictures,
// so the app's own last copy is pasted from here while the clipboard has it.
let lastCopy = null;

export const clipboard = {
  async read() {
    const html = await readHtml();
    if (html === lastCopy?.storedHtml) {
      return lastCopy.content;
    }
    const text = await getStringAsync();
    // Without HTML, iOS returns the plain text, and Android returns it escaped.
    return {html: html !== text && html.includes('<') ? html : null, text};
  },

  // Both systems derive the plain text from the HTML.
  async write(content) {
    await setStringAsync(content.html, {inputFormat: StringFormat.HTML});
    lastCopy = {content, storedHtml: await readHtml()};
  },
};
