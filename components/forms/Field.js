import { createThemedStyles } from '../../theme/ThemeContext.js';
import { CORNER_RADIUS, FONT_SIZES, SPACING, TOUCH_TARGET } from '../../theme/tokens.js';
import { AppText, Caption } from '../AppText.js';
import { Stack } from '../Stack.js';

/** A bold label above an input, with its error or hint below. */
export function Field({ label, hint, errorMessage, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      <AppText bold>{label}</AppText>
      {children}
      {errorMessage ? (
        <Caption color="danger" role="alert" aria-live="polite">
          {errorMessage}
        </Caption>
      ) : (
        hint && <Caption>{hint}</Caption>
      )}
    </Stack>
  );
}

export const useInputStyles = createThemedStyles(({ colors, textScale }) => ({
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: FONT_SIZES.body * textScale,
  },
  focused: { borderColor: colors.link, outlineColor: colors.link, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  multiline: { minHeight: TOUCH_TARGET * 2, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
