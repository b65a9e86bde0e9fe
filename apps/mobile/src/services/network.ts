import NetInfo from '@react-native-community/netinfo';

// The default probes a Google address, and would call a site office's own network unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false });

/** Only a definite "not connected" is offline. In any doubt the server is tried. */
export const isOffline = async (): Promise<boolean> => (await NetInfo.fetch()).isConnected === false;

/** Gives the function that stops watching. */
export const watchOffline = (listener: (offline: boolean) => void): (() => void) =>
  NetInfo.addEventListener((state) => listener(state.isConnected === false));
