import NetInfo from '@react-native-community/netinfo';

/** Reports whether a network interface is up. That is a hint to try a request, not proof of a connection. */
export function createConnectivity(appLifecycle) {
  // The reachability probe contacts a third party, and `configure` drops earlier listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribeFromNetwork = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false),
      );
      // iOS delivers no network events to a suspended app.
      const unsubscribeFromLifecycle = appLifecycle.onForeground(() => NetInfo.refresh());
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
      };
    },
  };
}
