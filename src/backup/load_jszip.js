import {Buffer} from 'buffer';

export async function loadJsZip() {
  // JSZip accepts streamed entries only if Buffer is global when it loads.
  globalThis.Buffer ??= Buffer;
  return (await import('jszip')).default;
}
