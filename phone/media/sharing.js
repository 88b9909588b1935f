import * as fs from '@dr.pogodin/react-native-fs';
import {composeAsync, isAvailableAsync} from 'expo-mail-composer';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import {getAbsolutePath} from '../platform/files';
import {waitForModalDismissal} from '../platform/modal_dismissal';
import {printHtml} from './print_html';

/**
 * Other apps can read only from the cache. The copies stay until the next share,
 * because the other app may read them after the call has resolved.
 */
async function copyToCache(files) {
  const directory = `${fs.CachesDirectoryPath}/shared-pictures`;
  if (await fs.exists(directory)) {
    await fs.unlink(directory);
  }
  await fs.mkdir(directory);
  return Promise.all(
    files.map(async ({path, name}) => {
      await fs.copyFile(getAbsolutePath(path), `${directory}/${name}`);
      return encodeURI(`file://${directory}/${name}`);
    }),
  );
}

/** On Android, react-native-share throws if `urls` is present and empty. */
function buildShareOptions(message, urls) {
  return {message, ...(urls.length > 0 && {urls}), failOnCancel: false};
}

export const sharing = {
  async composeMail({subject, html, text, files}) {
    const urls = await copyToCache(files);
    await waitForModalDismissal();
    if (await isAvailableAsync()) {
      await composeAsync({
        subject,
        body: html,
        isHtml: true,
        attachments: urls,
      });
    } else {
      // With no account in Apple Mail, other mail apps are in the share sheet.
      await Share.open({...buildShareOptions(text, urls), subject});
    }
  },

  async composeSms({text, files}) {
    const urls = await copyToCache(files);
    const target = {social: Share.Social.SMS, recipient: ''};
    await waitForModalDismissal();
    if (Platform.OS === 'android') {
      await Share.shareSingle({...target, ...buildShareOptions(text, urls)});
    } else if (urls.length <= 1) {
      await Share.shareSingle({...target, message: text, url: urls[0]});
    } else {
      // The library's iOS composer takes one picture; the share sheet, several.
      await Share.open(buildShareOptions(text, urls));
    }
  },

  print: printHtml,
};
