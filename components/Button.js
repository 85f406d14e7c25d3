import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeContext.js';
import { CORNER_RADIUS, LARGE_TEXT_SCALE, SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const SPINNER_DELAY_MS = 200;
const LABEL_COLORS = { primary: 'onPrimary', secondary: 'text', danger: 'danger', link: 'link' };

/** Ignores presses while an asynchronous `onPress` is pending, and shows a spinner if that takes a while. */
export function Button({
  label,
  icon,
  variant = 'secondary',
  compact,
  busy,
  onPress,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isPendingRef = useRef(false);
  const [isSlow, setIsSlow] = useState(false);
  const color = LABEL_COLORS[variant];

  async function handlePress() {
    if (isPendingRef.current || busy) return;
    isPendingRef.current = true;
    const timeoutId = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    try {
      await onPress();
    } finally {
      clearTimeout(timeoutId);
      isPendingRef.current = false;
      setIsSlow(false);
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy || isSlow}
      onPress={handlePress}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
      {...touchableProps}
    >
      {busy || isSlow ? (
        <ActivityIndicator color={colors[color]} aria-label="Working" />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText
        bold
        centered
        color={color}
        variant={compact ? 'caption' : 'body'}
        maxFontSizeMultiplier={compact ? LARGE_TEXT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, color = 'text', style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, style]} {...touchableProps}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  compact: { flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: 0 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primaryBorder },
  secondary: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.surface, borderColor: colors.danger },
  link: { borderColor: 'transparent', paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center' },
}));
