import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText.js';
import { reportErrors } from '../../components/toasts.js';
import { Touchable } from '../../components/Touchable.js';
import { formatShortName } from '../../models/species/shortName.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { CORNER_RADIUS } from '../../theme/tokens.js';

const DRAG_THRESHOLD = 16;
const TEXT_PROPS = { allowFontScaling: false };

/** One touch adds exactly one bird, whichever of the three gestures recognizes it first. */
function createGestures(species, { onPress, onLongPress, onDrag, onDrop }, disabled) {
  let activeGesture = null;
  const getPagePoint = ({ absoluteX, absoluteY }) => ({ pageX: absoluteX, pageY: absoluteY });
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!disabled)
    .minDistance(DRAG_THRESHOLD)
    .withTestId(`drag-${species.code}`)
    .onBegin(() => {
      activeGesture = null;
    })
    .onStart(() => {
      activeGesture ??= 'drag';
    })
    .onUpdate((event) => activeGesture === 'drag' && onDrag(getPagePoint(event)))
    .onEnd((event) => activeGesture === 'drag' && reportErrors(() => onDrop(species, getPagePoint(event))))
    // A browser's click follows the end of the drag, and a press by screen reader has no touch at all.
    .onFinalize(() =>
      setTimeout(() => {
        activeGesture = null;
      }),
    );
  return {
    dragGesture,
    handlePress: () => activeGesture === null && onPress(species),
    handleLongPress() {
      activeGesture ??= 'long-press';
      return activeGesture === 'long-press' && onLongPress(species);
    },
  };
}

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
  const { dragGesture, handlePress, handleLongPress } = useMemo(
    () => createGestures(species, handlers, disabled),
    [species, handlers, disabled],
  );
  return (
    <GestureDetector gesture={dragGesture}>
      <View style={styles.cell} collapsable={false}>
        <Touchable
          testID={`species-${species.code}`}
          aria-label={`${species.commonName}, ${total} at this stop`}
          disabled={disabled}
          onPress={handlePress}
          onLongPress={handleLongPress}
          style={[styles.button, isRecent && styles.recent, total > 0 && styles.recorded]}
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
        </Touchable>
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1 },
  button: {
    flex: 1,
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
