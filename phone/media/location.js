import Geolocation from '@react-native-community/geolocation';
import {requestPosition} from '../../src/utils/request_position';

export const location = {
  getPosition() {
    // The permissions service has already asked.
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
    return requestPosition(Geolocation);
  },
};
