import { useCallback, useEffect, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { getScreenPoint, getTileOrigin, getViewportBounds, TILE_SIZE } from '../../models/mapProjection.js';
import { getMaxTileZoom, getTileKey, getTileUrl, iterateTiles } from '../../models/offlineAreas.js';
import { useTheme } from '../../theme/ThemeContext.js';

const SUPPORTS_BLENDING = Platform.OS !== 'android' || Platform.Version >= 29;

/** Draws the saved tile, else the server's while online, else nothing, which leaves the grid visible. */
function Tile({ tiles: { source, cache, revision, isOnline }, z, x, y, frame }) {
  const { colors } = useTheme();
  const [savedUri, setSavedUri] = useState();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  useEffect(() => {
    cache.getTileUri(source, { z, x, y }).then(setSavedUri, () => setSavedUri(null));
  }, [cache, source, revision, z, x, y]);

  // A tile that has loaded stays when the connection drops.
  const uri = savedUri === null && (isOnline || isLoaded) ? getTileUrl(source, { z, x, y }) : savedUri;
  if (!uri) return null;
  return (
    <View
      testID={savedUri ? 'saved-tile' : 'online-tile'}
      style={[styles.tile, !isLoaded && styles.pending, frame]}
    >
      <Image source={{ uri }} fadeDuration={0} onLoad={handleLoad} style={StyleSheet.absoluteFill} />
      <View style={[styles.tint, { backgroundColor: colors.mapTileTint }]} />
    </View>
  );
}

export function TileLayer({ viewport, tiles }) {
  const { width, height, bearing, zoom } = viewport;
  const northUpViewport = { ...viewport, bearing: 0 };
  const diagonal = Math.hypot(width, height);
  const bounds = getViewportBounds(
    bearing === 0 ? viewport : { ...northUpViewport, width: diagonal, height: diagonal },
  );
  const tileZoom = Math.min(Math.round(zoom), getMaxTileZoom(tiles.source));
  const size = TILE_SIZE * 2 ** (zoom - tileZoom);
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${-bearing}deg` }] }]}>
      {[...iterateTiles(bounds, tileZoom)].map((tile) => {
        const { x, y } = getScreenPoint(northUpViewport, getTileOrigin(tile));
        // Whole pixels with a one-pixel overlap leave no seam between tiles.
        const frame = {
          left: Math.floor(x),
          top: Math.floor(y),
          width: Math.ceil(size) + 1,
          height: Math.ceil(size) + 1,
        };
        return <Tile key={getTileKey(tile)} tiles={tiles} frame={frame} {...tile} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  tint: { position: 'absolute', inset: 0, mixBlendMode: 'multiply', opacity: SUPPORTS_BLENDING ? 1 : 0.88 },
  pending: { opacity: 0 },
});
