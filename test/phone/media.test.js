import {readFileSync} from 'node:fs';
import {composeAsync, isAvailableAsync} from 'expo-mail-composer';
import {printToFileAsync} from 'expo-print';
import zipObject from 'lodash/zipObject';
import {NativeModules, Platform} from 'react-native';
import {permissions} from '../../phone/media/permissions';
import {photos} from '../../phone/media/photos';
import {sharing} from '../../phone/media/sharing';
import {files, getAbsolutePath} from '../../phone/platform/files';

jest.mock('expo-mail-composer');
jest.mock('expo-print');

const {ImagePicker, RNPermissions, RNPrint, RNShare} = NativeModules;
const PICTURES = [
  {path: 'files/a.jpg', name: 'Photo-1.jpg'},
  {path: 'files/b.png', name: 'Map-2.png'},
];

/** Each picture's file holds its name. */
const readUrls = urls =>
  urls.map(url => readFileSync(decodeURI(url).replace('file://', ''), 'utf8'));

beforeEach(async () => {
  RNShare.open = jest.fn(async () => ({success: true}));
  RNShare.shareSingle = jest.fn(async () => ({success: true}));
  RNShare.isBase64File = async () => false;
  for (const {path, name} of PICTURES) {
    await files.writeBytes(path, new TextEncoder().encode(name));
  }
});

test('mail has an HTML body and cached copies of the pictures', async () => {
  isAvailableAsync.mockResolvedValue(true);
  await sharing.composeMail({
    subject: 'Trip',
    html: '<p>Hi</p>',
    files: PICTURES,
  });
  const [{attachments, ...message}] = composeAsync.mock.lastCall;
  expect(message).toEqual({subject: 'Trip', body: '<p>Hi</p>', isHtml: true});
  expect(readUrls(attachments)).toEqual(['Photo-1.jpg', 'Map-2.png']);
});

test('mail opens the share sheet if no account is set up', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await sharing.composeMail({subject: 'Trip', text: 'Hi', files: []});
  expect(RNShare.open).toHaveBeenCalledWith({
    subject: 'Trip',
    message: 'Hi',
    failOnCancel: false,
  });
});

test('a text message carries every picture', async () => {
  await sharing.composeSms({text: 'Hi', files: PICTURES});
  const share = Platform.select({
    ios: RNShare.open,
    android: RNShare.shareSingle,
  });
  expect(readUrls(share.mock.lastCall[0].urls)).toEqual([
    'Photo-1.jpg',
    'Map-2.png',
  ]);
});

test('print takes HTML on Android and a PDF on iOS', async () => {
  await files.writeBytes('page.pdf', new Uint8Array(1));
  printToFileAsync.mockResolvedValue({uri: files.getUrl('page.pdf')});
  await sharing.print({title: 'Trip', html: '<p>Hi</p>'});
  expect(RNPrint.print).toHaveBeenCalledWith(
    Platform.select({
      ios: {jobName: 'Trip', filePath: getAbsolutePath('page.pdf')},
      android: {jobName: 'Trip', html: '<p>Hi</p>'},
    }),
  );
});

test.each([
  [['limited', 'limited'], true],
  [['granted', 'denied'], true],
  [['denied', 'blocked'], false],
])('a request answered with %j resolves to %s', async (statuses, expected) => {
  RNPermissions.requestMultiple = async names => zipObject(names, statuses);
  RNPermissions.request.mockResolvedValue(statuses[0]);
  expect(await permissions.request('location')).toBe(expected);
});

test('a cancelled picker resolves to no photos', async () => {
  ImagePicker.launchImageLibrary = (options, callback) =>
    callback({didCancel: true});
  expect(await photos.pick('photos', {isMultiple: true})).toEqual([]);
});
