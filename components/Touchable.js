import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme/tokens.js';
import { reportErrors } from './toasts.js';

/** The base of every control: a full-size target with pressed feedback. A handler's error becomes a toast. */
export function Touchable({ role = 'button', onPress, onLongPress, disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => reportErrors(onPress)}
      onLongPress={onLongPress && (() => reportErrors(onLongPress))}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
