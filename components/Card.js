import { createThemedStyles } from '../theme/ThemeContext.js';
import { CORNER_RADIUS, SPACING } from '../theme/tokens.js';
import { AppText, Caption } from './AppText.js';
import { Icon } from './Icon.js';
import { Row, Stack } from './Stack.js';
import { Touchable } from './Touchable.js';

export function Card({ completed, style, ...stackProps }) {
  const styles = useStyles();
  return <Stack gap="sm" style={[styles.card, completed && styles.completed, style]} {...stackProps} />;
}

/** The part of a card that opens its subject. */
export function CardHeader({ icon, title, lines, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        {icon && <Icon name={icon} color="link" size={28} />}
        <Stack gap="none" fill>
          <AppText bold>{title}</AppText>
          {lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </Stack>
        <Icon name="chevron-forward" color="mutedText" size={18} />
      </Row>
    </Touchable>
  );
}

export function Section({ title, children }) {
  return (
    <Stack gap="sm">
      <AppText variant="heading">{title}</AppText>
      {children}
    </Stack>
  );
}

/** Shows each `[label, value]` of `facts` that has a value. */
export function FactList({ facts }) {
  return (
    <Stack gap="xs">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <AppText key={label}>
            <AppText bold>{label}: </AppText>
            {value}
          </AppText>
        ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  completed: { borderColor: colors.success },
}));
