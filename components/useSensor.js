import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../stores/StoresContext.js';

/** Runs the GPS (`fix`) or the compass (`heading`) while the screen is focused and `enabled` is true. */
export function useSensor(stateKey, enabled = true) {
  const { location } = useStores();
  useFocusEffect(
    useCallback(
      () => (enabled ? location.acquireSensor(stateKey) : undefined),
      [location, stateKey, enabled],
    ),
  );
}
