import NetInfo from '@react-native-community/netinfo';

let configured = false;

// Left alone, NetInfo polls a Google address. Configuring it again would drop its listeners.
function turnOffPolling() {
  if (configured) return;
  NetInfo.configure({ reachabilityShouldRun: () => false });
  configured = true;
}

export const connectivity = {
  /** Calls `listener(isOffline)` with the present state and each change. Returns the unsubscribe. */
  subscribe(listener) {
    turnOffPolling();
    // `isConnected` is null while the phone does not know, and a request is then worth trying.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false));
  },
};
