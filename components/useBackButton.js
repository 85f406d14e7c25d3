import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Handles Android's Back button while the component is mounted. The component mounted last receives it. */
export function useBackButton(onPress) {
  const handlePress = useLatestCallback(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handlePress);
    return () => subscription.remove();
  }, [handlePress]);
}
