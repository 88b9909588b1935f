import {readBundledAsset} from '../platform/bundled_assets';
import {images} from './images';
import {location} from './location';
import {network} from './network';
import {permissions} from './permissions';
import {photos} from './photos';
import {sharing} from './sharing';

export function createMediaServices() {
  return {
    permissions,
    photos,
    images,
    location,
    mapTiles: {
      readPack: fileName => readBundledAsset(`map/${fileName}`, 'utf8'),
    },
    sharing,
    network,
  };
}
