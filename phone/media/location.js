import Geolocation from '@react-native-community/geolocation';
import {requestPosition} from '../../src/utils/request_position';
import {network} from './network';

export const location = {
  async getPosition() {
    // The permissions service has already asked.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    // Offline only GPS can give a fix; online, the network gives one indoors.
    const enableHighAccuracy = !(await network.isOnline());
    return requestPosition(Geolocation, {enableHighAccuracy});
  },
};
