import { StyleSheet, View } from 'react-native';

/**
 * Hides `children` while keeping their native views. With `display: 'none'` iOS would recycle them, and a native
 * map would lose its markers.
 */
export function Collapsible({ collapsed, style, children }) {
  return (
    <View collapsable={false} aria-hidden={collapsed} style={[style, collapsed && styles.collapsed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  collapsed: { height: 0, flexGrow: 0, overflow: 'hidden', visibility: 'hidden' },
});
