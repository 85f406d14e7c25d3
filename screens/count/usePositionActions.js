import { CoordinatesSheet } from '../../components/forms/CoordinatesSheet.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatAccuracy } from '../../models/labels.js';
import { getActiveStations } from '../../models/stations.js';
import { useStores } from '../../stores/StoresContext.js';
import { useCount } from './CountContext.js';

/** The ways in which the observer can set the current stop's position. */
export function usePositionActions() {
  const { surveys, location } = useStores();
  const { stopRef, routes, view } = useCount();
  const showOverlay = useOverlay();

  const applyStationPosition = () =>
    surveys.setStopPosition(stopRef, surveys.getStop(stopRef).stationPosition, 'station');
  const startPlacingStop = () => view.setState({ isPlacingStop: true });

  async function applyStation(station) {
    await surveys.setStopStation(stopRef, station);
    await applyStationPosition();
  }

  function choosePosition() {
    const stop = surveys.getStop(stopRef);
    const { fix } = location.getState();
    const typeCoordinates = () =>
      showOverlay(CoordinatesSheet, {
        title: "This stop's position",
        initialValues: stop,
        onSave: (position) => surveys.setStopPosition(stopRef, position, 'map'),
      });
    const stationItems = stop.stationPosition
      ? [{ title: `Use station ${stop.stationName}`, onPress: applyStationPosition }]
      : routes.flatMap((route) =>
          getActiveStations(route).map((station) => ({
            title: `Use station ${station.name}`,
            subtitle: route.name,
            onPress: () => applyStation(station),
          })),
        );
    return showOverlay(MenuSheet, {
      title: "Choose this stop's position",
      items: [
        fix && {
          icon: 'navigate-outline',
          title: 'Use my position',
          subtitle: formatAccuracy(fix),
          onPress: () => surveys.setStopPosition(stopRef, fix, 'gps'),
        },
        { icon: 'map-outline', title: 'Tap the map', onPress: startPlacingStop },
        { icon: 'keypad-outline', title: 'Type coordinates', onPress: typeCoordinates },
        ...stationItems.map((item) => ({ ...item, icon: 'flag-outline' })),
      ],
    });
  }

  return { applyStationPosition, startPlacingStop, choosePosition };
}
