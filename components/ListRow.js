import { View } from 'react-native';
import { createThemedStyles } from '../theme/ThemeContext.js';
import { SPACING, TOUCH_TARGET } from '../theme/tokens.js';
import { AppText, Caption } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Stack } from './Stack.js';
import { Touchable } from './Touchable.js';

/** A white row. `children` are controls at its end, outside the area that `onPress` covers. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  color,
  selected,
  completed,
  chevron,
  onPress,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  const leadingIcon = completed ? 'checkmark-circle' : icon;
  const iconColor = (completed && 'success') || (selected && 'link') || color || 'mutedText';
  return (
    <Card completed={completed} gap="none" style={[styles.row, selected && styles.selected]}>
      <Container style={styles.content} {...(onPress && { onPress, ...touchableProps })}>
        {leadingIcon && <Icon name={leadingIcon} color={iconColor} />}
        <Stack gap="none" fill>
          <AppText color={color}>{title}</AppText>
          {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        </Stack>
        {value !== undefined && <AppText bold>{value}</AppText>}
        {chevron && <Icon name="chevron-forward" color="mutedText" size={18} />}
      </Container>
      {children}
    </Card>
  );
}

export function RadioRow({ selected, ...rowProps }) {
  const icon = selected ? 'radio-button-on' : 'radio-button-off';
  return <ListRow role="radio" aria-checked={selected} selected={selected} icon={icon} {...rowProps} />;
}

export function CheckboxRow({ checked, onChange, ...rowProps }) {
  const icon = checked ? 'checkbox' : 'square-outline';
  const onPress = () => onChange(!checked);
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      selected={checked}
      icon={icon}
      onPress={onPress}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  selected: { borderColor: colors.link },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
