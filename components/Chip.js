import { createThemedStyles } from '../theme/ThemeContext.js';
import { CORNER_RADIUS, LARGE_TEXT_SCALE, SPACING } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const STATE_PROPS = {
  radio: 'aria-checked',
  checkbox: 'aria-checked',
  tab: 'aria-selected',
  button: 'aria-expanded',
};

/** A small control with a `label` and an optional `caption`. Selection shows as a heavier outline and a tint. */
export function Chip({ label, caption, role = 'button', selected, dense, style, ...touchableProps }) {
  const styles = useStyles();
  const textProps = { centered: true, maxFontSizeMultiplier: LARGE_TEXT_SCALE };
  return (
    <Touchable
      role={role}
      {...{ [STATE_PROPS[role]]: selected }}
      style={[styles.chip, dense && styles.dense, selected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText bold variant={dense ? 'compact' : 'caption'} color={selected ? 'link' : 'text'} {...textProps}>
        {label}
      </AppText>
      {caption !== undefined && (
        <AppText variant="compact" color="mutedText" {...textProps}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  dense: { paddingHorizontal: SPACING.xs },
  selected: {
    borderColor: colors.link,
    backgroundColor: colors.linkSurface,
    boxShadow: `inset 0 0 0 1.5px ${colors.link}`,
  },
}));
