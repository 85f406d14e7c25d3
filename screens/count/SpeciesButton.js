import { memo, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText.js';
import { reportErrors } from '../../components/toasts.js';
import { formatShortName } from '../../models/species/shortName.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { CORNER_RADIUS } from '../../theme/tokens.js';

const DRAG_THRESHOLD = 16;
const MAX_TAP_DURATION_MS = 60000;

/** Keeps the highlight briefly, so that the first frame after a tap is the one with the new total. */
const RELEASE_DELAY_MS = 120;
const TEXT_PROPS = { allowFontScaling: false };

/**
 * Exactly one of the three gestures recognizes each touch. Unlike Pressable, which has one responder for the
 * whole app, they also recognize overlapping touches on two buttons.
 */
function createGesture(species, { onPress, onLongPress, onDrag, onDrop }, { disabled, setIsPressed }) {
  const getPagePoint = ({ absoluteX, absoluteY }) => ({ pageX: absoluteX, pageY: absoluteY });
  const gestures = [
    Gesture.Pan()
      .minDistance(DRAG_THRESHOLD)
      .onUpdate((event) => onDrag(getPagePoint(event)))
      .onEnd((event) => reportErrors(() => onDrop(species, getPagePoint(event)))),
    Gesture.LongPress().onStart(() => reportErrors(() => onLongPress(species))),
    Gesture.Tap()
      .maxDuration(MAX_TAP_DURATION_MS)
      .shouldCancelWhenOutside(false)
      .withTestId(`tap-${species.code}`)
      .onBegin(() => setIsPressed(true))
      .onFinalize(() => setTimeout(() => setIsPressed(false), RELEASE_DELAY_MS))
      .onStart(() => reportErrors(() => onPress(species))),
  ];
  return Gesture.Race(...gestures.map((gesture) => gesture.runOnJS(true).enabled(!disabled)));
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** In a browser the tap gesture handles these keys, so they must not cause a click as well. */
const preventKeyboardClick = (event) => ['Enter', ' '].includes(event.key) && event.preventDefault();

/** A tap adds the species, a long press also opens its detail, and a drag onto the map also places it. */
export const SpeciesButton = memo(function SpeciesButton({
  species,
  total,
  isFavorite,
  isRecent,
  fontSize,
  disabled,
  handlers,
}) {
  const styles = useStyles();
  // `fontSize` already includes the system font scale, as far as the button has room for it.
  const font = { fontSize, lineHeight: Math.round(fontSize * 1.15) };
  const [isPressed, setIsPressed] = useState(false);
  const activateButton = () => disabled || reportErrors(() => handlers.onPress(species));
  const gesture = useMemo(
    () => createGesture(species, handlers, { disabled, setIsPressed }),
    [species, handlers, disabled],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="button"
        testID={`species-${species.code}`}
        aria-label={`${species.commonName}, ${total} at this stop`}
        aria-disabled={disabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={activateButton}
        // A browser reports an activation by assistive technology as a click without a click count.
        onClick={({ nativeEvent }) => nativeEvent.detail === 0 && Platform.OS === 'web' && activateButton()}
        onKeyDown={preventKeyboardClick}
        style={[
          styles.button,
          isRecent && styles.recent,
          total > 0 && styles.recorded,
          isPressed && styles.pressed,
          disabled && styles.disabled,
        ]}
      >
        <AppText numberOfLines={2} style={[font, styles.name]} {...TEXT_PROPS}>
          {formatShortName(species.commonName)}
        </AppText>
        <View style={styles.footer}>
          <AppText color="mutedText" numberOfLines={1} style={[font, styles.code]} {...TEXT_PROPS}>
            {isFavorite ? `★ ${species.code}` : species.code}
          </AppText>
          {total > 0 && (
            <AppText bold color="surface" style={[font, styles.total]} {...TEXT_PROPS}>
              {total}
            </AppText>
          )}
        </View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    cursor: 'pointer',
    justifyContent: 'space-between',
    paddingHorizontal: 3,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  recent: { borderStyle: 'dashed', borderColor: colors.controlBorder },
  recorded: { borderColor: colors.success, backgroundColor: colors.successSurface },
  pressed: { borderColor: colors.link, backgroundColor: colors.linkSurface },
  disabled: { opacity: 0.4 },
  name: { fontWeight: '600' },
  footer: { flexDirection: 'row', justifyContent: 'space-between' },
  code: { flexShrink: 1 },
  total: {
    paddingHorizontal: 6,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.success,
  },
}));
