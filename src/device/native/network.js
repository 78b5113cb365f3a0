import NetInfo from '@react-native-community/netinfo';

export function subscribeToNetwork(listener) {
  // By default NetInfo polls a Google URL. The store probes our own server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({isConnected}) =>
    listener(isConnected !== false),
  );
}
