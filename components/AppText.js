import { Text } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext.js';
import { FONT_SIZES } from '../theme/tokens.js';

/** `variant` is a key of FONT_SIZES and `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color = 'text', bold, centered, style, ...textProps }) {
  const styles = useStyles();
  const isHeading = variant === 'heading' || variant === 'title';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      style={[
        styles[variant],
        styles[color],
        (bold || isHeading) && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

export const Caption = (props) => <AppText variant="caption" color="mutedText" {...props} />;

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  ...mapValues(FONT_SIZES, (size) => ({
    fontSize: size * textScale,
    lineHeight: Math.round(size * textScale * (size === FONT_SIZES.compact ? 1.15 : 1.35)),
  })),
  ...mapValues(colors, (color) => ({ color })),
  bold: { fontWeight: '700' },
  centered: { textAlign: 'center' },
}));
