import {requestPosition} from '../../../src/utils/request_position';
import {getFlag} from '../../flags';
import {images} from './images';
import {photos} from './photos';
import {printHtml} from './print';
import {showSms} from './sms';

const isGranted = async name =>
  getFlag(`${name}Permission`, 'granted') === 'granted';

export function createMediaServices() {
  return {
    permissions: {isGranted, request: isGranted},
    photos,
    images,
    location: {getPosition: () => requestPosition(navigator.geolocation)},
    mapTiles: {
      readPack: async name => (await import('./map_tiles')).readPack(name),
    },
    sharing: {
      composeMail: async mail => (await import('./mail')).downloadMail(mail),
      composeSms: showSms,
      print: printHtml,
    },
    network: {isOnline: async () => navigator.onLine},
  };
}
