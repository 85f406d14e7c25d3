import { memo } from 'react';
import { View } from 'react-native';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { createThemedStyles } from '../../theme/ThemeContext.js';
import { CORNER_RADIUS, FONT_SIZES, SPACING, TOUCH_TARGET } from '../../theme/tokens.js';
import { AppText } from '../AppText.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { Stack } from '../Stack.js';
import { Touchable } from '../Touchable.js';

/** Below this height the zoom buttons would cover the label; pinching still zooms. */
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 190;

function NorthMarker({ bearing }) {
  const { settings } = useStores();
  const headingUp = useStoreState('settings', (state) => state.headingUp);
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label="Turn the map the way I'm facing"
      aria-checked={headingUp}
      onPress={() => settings.setPreferences({ headingUp: !headingUp })}
      style={[styles.button, headingUp && styles.activeButton]}
    >
      <View style={[styles.needle, { transform: [{ rotate: `${-bearing}deg` }] }]}>
        <Icon name="caret-up" color="danger" size={18} />
        <AppText variant="compact" bold allowFontScaling={false} aria-hidden>
          N
        </AppText>
      </View>
    </Touchable>
  );
}

export function MapLabel({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.labelFrame}>
      <AppText
        testID="map-label"
        color="inverseText"
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.label}
      >
        {text}
      </AppText>
    </View>
  );
}

/** The buttons and attribution that lie over either renderer. */
export const MapControls = memo(function MapControls({
  rendererRef,
  height,
  attribution,
  rotatable,
  bearing,
  action,
}) {
  const styles = useStyles();
  const changeZoom = (step) => rendererRef.current.changeZoom(step);
  return (
    <>
      {attribution && (
        <AppText variant="compact" numberOfLines={2} allowFontScaling={false} style={styles.attribution}>
          {attribution}
        </AppText>
      )}
      <Stack gap="xs" style={styles.topRight}>
        <IconButton
          icon="locate"
          label="Recentre the map"
          onPress={() => rendererRef.current.recenterMap()}
          style={styles.button}
        />
        {rotatable && <NorthMarker bearing={bearing} />}
        {action && height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && <IconButton {...action} style={styles.button} />}
      </Stack>
      {height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
        <Stack gap="xs" style={styles.bottomLeft}>
          <IconButton icon="add" label="Zoom in" onPress={() => changeZoom(1)} style={styles.button} />
          <IconButton icon="remove" label="Zoom out" onPress={() => changeZoom(-1)} style={styles.button} />
        </Stack>
      )}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  labelFrame: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    right: TOUCH_TARGET + SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  // A larger label would hide the pins that it describes.
  label: {
    fontSize: FONT_SIZES.caption,
    lineHeight: 18,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.inverseSurface,
  },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '55%',
    paddingHorizontal: SPACING.xs,
    fontSize: 10,
    lineHeight: 13,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  topRight: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  // Above the scale bar and the logo of a native map.
  bottomLeft: { position: 'absolute', bottom: 40, left: SPACING.xs },
  button: {
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  activeButton: { borderWidth: 3, borderColor: colors.link, backgroundColor: colors.linkSurface },
  needle: { alignItems: 'center' },
}));
