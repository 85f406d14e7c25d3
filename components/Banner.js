import { createThemedStyles, useTheme } from '../theme/ThemeContext.js';
import { CORNER_RADIUS, SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Chip } from './Chip.js';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';

const TONE_ICONS = {
  link: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A message with optional `actions` of `{label, onPress}`. `tone` is a key of TONE_ICONS. */
export function Banner({ tone = 'link', icon = TONE_ICONS[tone], message, actions = [], style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row wrap gap="xs" style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }, style]}>
      <Row style={styles.content}>
        <Icon name={icon} color={tone} size={20} />
        <AppText
          variant="caption"
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          style={styles.text}
        >
          {message}
        </AppText>
      </Row>
      {actions.filter(Boolean).map((action) => (
        <Chip key={action.label} {...action} style={styles.action} />
      ))}
    </Row>
  );
}

/** An icon and a word, so that a status never depends on colour alone. */
export function StatusLabel({ icon, color, label }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.text}>
      <Icon name={icon} color={color} size={18} />
      <AppText variant="caption" color={color} bold style={styles.text}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(() => ({
  banner: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: CORNER_RADIUS },
  content: { flexGrow: 1000, flexShrink: 1, flexBasis: 170, paddingVertical: SPACING.xs },
  text: { flexShrink: 1 },
  action: { flexGrow: 1 },
}));
