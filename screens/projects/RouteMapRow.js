import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatAreaEstimate, getStationBoundsList, listAreaTiles } from '../../models/offlineAreas.js';
import { getActiveStations } from '../../models/stations.js';
import { useStores } from '../../stores/StoresContext.js';

/** Saves the map around one route's stations as an offline area. */
export function RouteMapRow({ project, routes }) {
  const { offlineAreas } = useStores();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const { tileSource } = project;

  function createRouteItem(route) {
    const area = {
      name: route.name,
      tileSource,
      boundsList: getStationBoundsList(getActiveStations(route), project),
    };
    async function saveArea() {
      await offlineAreas.addArea(area);
      navigation.navigate('OfflineAreas');
    }
    return {
      icon: 'download-outline',
      title: route.name,
      subtitle: formatAreaEstimate(listAreaTiles(area)),
      onPress: saveArea,
    };
  }

  function chooseRoute() {
    const usableRoutes = routes.filter((route) => getActiveStations(route).length > 0);
    if (tileSource && usableRoutes.length > 0) {
      return showOverlay(MenuSheet, {
        title: 'Save the map around a route',
        items: usableRoutes.map(createRouteItem),
      });
    }
    const message = tileSource
      ? 'Add stations first, or choose an area under Offline maps in Settings.'
      : "This project doesn't offer a map to save. Without a connection you'll place pins on a grid, which works the same way.";
    return showOverlay(Dialog, { title: 'No map to save', message, cancelLabel: 'OK' });
  }

  return <ListRow icon="map-outline" title="Save map for offline use" chevron onPress={chooseRoute} />;
}
