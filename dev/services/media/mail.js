import {Buffer} from 'buffer';
import {createMimeMessage} from 'mimetext/browser';
import {getImageMimeType} from '../../../src/rules/attachments';
import {downloadBlob} from '../browser_files';
import {files as fileService} from '../platform/files';

const SENDER_ADDRESS = 'me@tuckleaf.invalid';

function encodeBody(content) {
  return Buffer.from(content).toString('base64').replace(/.{76}/g, '$&\r\n');
}

/** Downloads the message as an .eml file, which a mail app opens as a draft. */
export async function downloadMail({subject, html, files}) {
  const message = createMimeMessage();
  message.setSender(SENDER_ADDRESS);
  message.setSubject(subject);
  message.setHeader('X-Unsent', '1');
  message.addMessage({
    contentType: 'text/html',
    encoding: 'base64',
    data: encodeBody(html),
  });
  for (const {path, name} of files) {
    message.addAttachment({
      filename: name,
      contentType: getImageMimeType(name),
      data: encodeBody(await fileService.readBytes(path)),
    });
  }
  downloadBlob(
    'note.eml',
    new Blob([message.asRaw()], {type: 'message/rfc822'}),
  );
}
