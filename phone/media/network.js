import {getNetworkStateAsync} from 'expo-network';

export const network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected,
};
