import {getNetworkStateAsync} from 'expo-network';
import {readBundledAsset} from '../platform/bundled_assets';
import {images} from './images';
import {location} from './location';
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
    network: {isOnline: async () => (await getNetworkStateAsync()).isConnected},
  };
}
