import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createThemedStyles } from '../theme/ThemeContext.js';
import { CORNER_RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

function ToastMessage({ type, text1, isVisible }) {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Row role="alert" style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="inverseText" />
      <AppText variant="caption" color="inverseText" style={styles.message}>
        {text1}
      </AppText>
    </Row>
  );
}

const renderToast = (props) => <ToastMessage {...props} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

/** A toast never takes a touch, so the controls beneath it keep working. */
export function ToastHost({ position }) {
  const insets = useSafeAreaInsets();
  // A toast keeps the position at which it was shown.
  useEffect(() => {
    if (position === 'top') Toast.hide();
  }, [position]);
  const styles = useStyles();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        position={position}
        swipeable={false}
        topOffset={insets.top + TOUCH_TARGET + SPACING.sm}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inverseSurface,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
