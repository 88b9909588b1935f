import {getIpAddressAsync} from 'expo-network';
import {createServer} from 'react-native-tcp-socket';

// What expo-network reports without Wi-Fi.
const UNSPECIFIED_ADDRESS = '0.0.0.0';

export const tcp = {
  createServer: onConnection => createServer(onConnection),

  async getLocalAddress() {
    const address = await getIpAddressAsync();
    return address === UNSPECIFIED_ADDRESS ? null : address;
  },
};
