import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext.js';
import { AppText } from '../AppText.js';
import { Icon } from '../Icon.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const LABEL_HEIGHT = 16;
const SNAPSHOT_DELAY_MS = 300;

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const toPosition = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/** Android redraws a custom view 25 times a second for as long as `tracksViewChanges` is true. */
function StaticViewMarker({ position, viewStyle, children, ...markerProps }) {
  const [isDrawn, setIsDrawn] = useState(false);
  const handleLayout = () => setTimeout(() => setIsDrawn(true), SNAPSHOT_DELAY_MS);
  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      stopPropagation
      {...markerProps}
    >
      <View collapsable={false} style={viewStyle} onLayout={handleLayout}>
        {children}
      </View>
    </Marker>
  );
}

/** Text just below `position`. Google Maps reads `anchor` and Apple Maps reads `centerOffset`. */
export function LabelMarker({ label, ...markerProps }) {
  const styles = useStyles();
  return (
    <StaticViewMarker
      anchor={{ x: 0.5, y: 0 }}
      centerOffset={{ x: 0, y: LABEL_HEIGHT / 2 }}
      viewStyle={styles.label}
      {...markerProps}
    >
      <AppText variant="compact" color="inverseText" bold allowFontScaling={false}>
        {label}
      </AppText>
    </StaticViewMarker>
  );
}

/** Always mounted, and transparent without an `observer`. Apple Maps ignores `rotation`, so there the view turns. */
export function NativeObserverMarker({ observer, fallbackPosition, rotation, onPress }) {
  return (
    <StaticViewMarker
      testID="observer"
      position={observer ?? fallbackPosition}
      opacity={observer ? 1 : 0}
      rotation={rotation}
      viewStyle={{ transform: [{ rotate: `${Platform.OS === 'ios' ? rotation : 0}deg` }] }}
      onPress={onPress}
    >
      <Icon name="arrow-up-circle" color="link" size={24} />
    </StaticViewMarker>
  );
}

/**
 * The pin is a default marker, so it stays visible and draggable where a custom view fails to draw. No marker has
 * a `zIndex`, because React Native would then reorder the map's children.
 */
export function NativePin({ pin, selected, labelled, onPress, onDrag, onDragEnd }) {
  const { colors } = useTheme();
  return (
    <>
      <Marker
        testID="pin"
        identifier={pin.id}
        accessibilityLabel={pin.label}
        coordinate={toCoordinate(pin)}
        pinColor={(selected && colors.primary) || (pin.dimmed ? colors.controlBorder : colors.link)}
        opacity={pin.dimmed ? 0.55 : 1}
        tracksViewChanges={false}
        stopPropagation
        draggable={Boolean(onDragEnd)}
        onPress={onPress}
        onDrag={({ nativeEvent }) => onDrag(toPosition(nativeEvent.coordinate))}
        onDragEnd={({ nativeEvent }) => onDragEnd(pin.id, toPosition(nativeEvent.coordinate))}
      />
      {labelled && <LabelMarker position={pin} label={pin.label} onPress={onPress} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    minHeight: LABEL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 2,
    backgroundColor: colors.inverseSurface,
  },
}));
