import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { v4 as createUuid } from 'uuid';

const OverlayContext = createContext(null);

/**
 * Returns `showOverlay(Component, props)`. The component also receives `onClose(result)`, and the returned
 * promise resolves with that result, which is undefined if the overlay was dismissed.
 */
export const useOverlay = () => useContext(OverlayContext);

/** Overlays are views above the navigator, because iOS cannot present one `Modal` while another closes. */
export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const topOverlay = overlays.at(-1);

  const showOverlay = useCallback(
    (Component, props) =>
      new Promise((resolve) => {
        const id = createUuid();
        const onClose = (result) => {
          setOverlays((current) => current.filter((overlay) => overlay.id !== id));
          resolve(result);
        };
        Keyboard.dismiss();
        Toast.hide();
        setOverlays((current) => [...current, { id, Component, props, onClose }]);
      }),
    [],
  );

  return (
    <OverlayContext value={showOverlay}>
      <View style={styles.content} aria-hidden={Boolean(topOverlay)} collapsable={false}>
        {children}
      </View>
      {overlays.map(({ id, Component, props, onClose }) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={id !== topOverlay.id} collapsable={false}>
          <Component {...props} onClose={onClose} />
        </View>
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
