import {BYTES_PER_MEGABYTE} from '../rules/limits';

/** Returns, for example, "12 KB" or "3.4 MB". */
export function formatSize(byteCount) {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / 1024)} KB`
    : `${Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1))} MB`;
}
