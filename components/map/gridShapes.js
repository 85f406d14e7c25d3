import { Circle, G, Path, Text } from 'react-native-svg';
import { formatDistance } from '../../models/labels.js';
import { getPixelsPerMetre, getScreenPoint } from '../../models/mapProjection.js';
import { useTheme } from '../../theme/ThemeContext.js';
import { FONT_SIZES, SPACING } from '../../theme/tokens.js';
import { getPinWidth, PIN_HEIGHT, PIN_STEM } from './pinGeometry.js';

const MIN_CELL_PIXELS = 32;
const MIN_LABELLED_RING_PIXELS = 16;
const TEXT_PROPS = {
  fontFamily: 'sans-serif',
  fontSize: FONT_SIZES.compact,
  fontWeight: 'bold',
  textAnchor: 'middle',
};

/** Returns the smallest round distance that spans MIN_CELL_PIXELS. */
function getCellSize(viewport) {
  const pixelsPerMetre = getPixelsPerMetre(viewport.center, viewport.zoom);
  const magnitude = 10 ** Math.floor(Math.log10(MIN_CELL_PIXELS / pixelsPerMetre));
  const metres =
    magnitude * [1, 2, 5, 10].find((factor) => factor * magnitude * pixelsPerMetre >= MIN_CELL_PIXELS);
  return { metres, pixels: metres * pixelsPerMetre };
}

function OutlinedText({ children, ...textProps }) {
  const { colors } = useTheme();
  return (
    <G>
      <Text {...TEXT_PROPS} {...textProps} stroke={colors.mapBackground} strokeWidth={3}>
        {children}
      </Text>
      <Text {...TEXT_PROPS} {...textProps} fill={colors.text}>
        {children}
      </Text>
    </G>
  );
}

/** North-aligned lines through `origin`, one scale-bar length apart. */
export function GridLines({ viewport, origin }) {
  const { colors } = useTheme();
  const { pixels } = getCellSize(viewport);
  const offset = getScreenPoint({ ...viewport, bearing: 0, width: 0, height: 0 }, origin);
  const lineCount = Math.ceil(Math.hypot(viewport.width, viewport.height) / 2 / pixels) + 1;
  const extent = lineCount * pixels;
  const lines = Array.from({ length: 2 * lineCount + 1 }, (_, index) => {
    const distance = (index - lineCount) * pixels;
    return `M${distance + (offset.x % pixels)} ${-extent}V${extent}M${-extent} ${distance + (offset.y % pixels)}H${extent}`;
  });
  const transform = `translate(${viewport.width / 2} ${viewport.height / 2}) rotate(${-viewport.bearing})`;
  return <Path d={lines.join('')} transform={transform} stroke={colors.mapGrid} />;
}

export function ScaleBar({ viewport }) {
  const { colors } = useTheme();
  const { metres, pixels } = getCellSize(viewport);
  const y = viewport.height - SPACING.sm;
  return (
    <G>
      <Path d={`M${SPACING.sm} ${y - 6}v6h${pixels}v-6`} fill="none" stroke={colors.text} strokeWidth={2} />
      <OutlinedText x={SPACING.md + pixels} y={y} textAnchor="start">
        {formatDistance(metres)}
      </OutlinedText>
    </G>
  );
}

export function Rings({ viewport, rings: { center, radiiM, countRadiusM } }) {
  const { colors } = useTheme();
  const { x, y } = getScreenPoint(viewport, center);
  const pixelsPerMetre = getPixelsPerMetre(center, viewport.zoom);
  return (
    <G>
      {radiiM.map((radiusM) => (
        <G key={radiusM}>
          <Circle
            testID={`ring-${radiusM}`}
            cx={x}
            cy={y}
            r={radiusM * pixelsPerMetre}
            fill="none"
            stroke={colors.link}
            strokeWidth={radiusM === countRadiusM ? 2 : 1.25}
            strokeDasharray={radiusM === countRadiusM ? undefined : '5 4'}
          />
          {radiusM * pixelsPerMetre >= MIN_LABELLED_RING_PIXELS && (
            <OutlinedText x={x} y={y + radiusM * pixelsPerMetre + 4}>
              {formatDistance(radiusM)}
            </OutlinedText>
          )}
        </G>
      ))}
      <Path d={`M${x - 9} ${y}h18M${x} ${y - 9}v18`} stroke={colors.text} strokeWidth={1.5} />
    </G>
  );
}

export function ObserverMarker({ viewport, observer }) {
  const { colors } = useTheme();
  const { x, y } = getScreenPoint(viewport, observer);
  return (
    <G
      testID="observer"
      transform={`translate(${x} ${y}) rotate(${(observer.heading ?? 0) - viewport.bearing})`}
    >
      {observer.heading !== null && (
        <Path d="M0 0L-17 -36A40 40 0 0 1 17 -36Z" fill={colors.link} opacity={0.3} />
      )}
      <Circle r={6} fill={colors.link} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}

export function PinMarker({ pin, point, selected }) {
  const { colors } = useTheme();
  const halfWidth = getPinWidth(pin) / 2;
  const outline = `M0 0l-5 ${-PIN_STEM}H${-halfWidth}v${-PIN_HEIGHT}H${halfWidth}v${PIN_HEIGHT}H5Z`;
  return (
    <G testID="pin" transform={`translate(${point.x} ${point.y})`} opacity={pin.dimmed ? 0.55 : 1}>
      <Path
        d={outline}
        fill={selected ? colors.primary : colors.inverseSurface}
        stroke={selected ? colors.onPrimary : colors.inverseText}
        strokeWidth={selected ? 2 : 1}
        strokeLinejoin="round"
      />
      <Text {...TEXT_PROPS} y={-PIN_STEM - 6} fill={selected ? colors.onPrimary : colors.inverseText}>
        {pin.label}
      </Text>
    </G>
  );
}

/** Draws any number of points as one path. */
export function PinDots({ points }) {
  const { colors } = useTheme();
  const path = points.map(({ x, y }) => `M${Math.round(x)} ${Math.round(y)}h0.1`).join('');
  return <Path d={path} stroke={colors.text} strokeWidth={7} strokeLinecap="round" />;
}
