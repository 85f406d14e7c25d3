import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastHost } from './components/ToastHost.js';
import { SessionEffects } from './navigation/SessionEffects.js';
import { SessionRoot } from './navigation/SessionRoot.js';
import { ThemeProvider } from './navigation/ThemeProvider.js';
import { createAppStores } from './stores/createAppStores.js';
import { StoresContext } from './stores/StoresContext.js';

function AppContent({ appStores }) {
  const isLoaded = useStore(appStores.account, (state) => state.isLoaded);
  const session = useStore(appStores.account, (state) => state.session);
  const stores = useMemo(() => ({ ...appStores, ...session?.stores }), [appStores, session]);
  const [route, setRoute] = useState(null);

  useEffect(() => {
    if (isLoaded) hideSplashScreen();
  }, [isLoaded]);

  if (!isLoaded) return null;
  return (
    <StoresContext value={stores}>
      <ThemeProvider>
        <SessionRoot key={session?.userId} isSignedIn={Boolean(session)} onRouteChange={setRoute} />
        {session && <SessionEffects route={route} />}
        <ToastHost position={route?.name === 'Count' ? 'top' : 'bottom'} />
      </ThemeProvider>
    </StoresContext>
  );
}

const storesByServices = new WeakMap();

/** The stores live as long as `services`, so that a remount, as when Android recreates the activity, keeps them. */
export function getAppStores(services) {
  if (!storesByServices.has(services)) {
    storesByServices.set(services, createAppStores(services));
    storesByServices.get(services).load();
  }
  return storesByServices.get(services);
}

export function App({ services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContent appStores={getAppStores(services)} />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
