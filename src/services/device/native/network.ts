import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

// By default the library probes a third party's address. The app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // isConnected is null while the state is unknown.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
