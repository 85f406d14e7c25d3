import { useNavigation } from '@react-navigation/native';
import { CoordinatesSheet } from '../../components/forms/CoordinatesSheet.js';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { Dialog, useConfirmation } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { createNumberInputSchema } from '../../models/formSchemas.js';
import { formatAccuracy } from '../../models/labels.js';
import { createIntegerSchema } from '../../models/primitiveSchemas.js';
import { UserFacingError } from '../../models/UserFacingError.js';
import { useStores } from '../../stores/StoresContext.js';

const FIRST_ROUTE_NAME = 'My route';

/** The dialogs of the Stations screen. `route` is undefined while the project has none. */
export function useStationActions({ projectId, route, selectRoute, startMoving }) {
  const { stations, location, files } = useStores();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();
  const updateStation = (station, changes) => stations.updateStation(projectId, station.id, changes);

  const addStation = (position, message) =>
    showOverlay(CoordinatesSheet, {
      title: 'New station',
      message,
      initialValues: { name: `Station ${(route?.stations.length ?? 0) + 1}`, ...position },
      async onSave(values) {
        const routeId = route?.id ?? (await stations.saveRoute(projectId, { name: FIRST_ROUTE_NAME }));
        await stations.addStation(projectId, { ...values, routeId });
      },
    });

  function addStationAtFix() {
    const { fix, access } = location.getState();
    if (fix) return addStation(fix, formatAccuracy(fix));
    const cause =
      access === 'granted' ? 'There is no GPS fix yet. Wait a moment' : 'Precise location is off. Turn it on';
    throw new UserFacingError(`${cause}, or tap the map instead.`);
  }

  async function importFile() {
    const file = await files.pickStationFile();
    if (file) navigation.navigate('StationImport', { projectId, file });
  }

  async function offerDeactivation(station) {
    const isConfirmed = await showOverlay(Dialog, {
      title: `${station.name} can't be deleted`,
      message: `It is used in a submitted survey. ${station.active ? 'Deactivate it to leave it' : 'It is already inactive, so it is left'} out of new surveys.`,
      actions: [station.active && { label: 'Deactivate', value: true, variant: 'primary' }],
    });
    if (isConfirmed) await updateStation(station, { active: false });
  }

  async function deleteStation(station) {
    if (station.usedInSubmitted) return offerDeactivation(station);
    const question = {
      title: `Delete ${station.name}?`,
      message: 'It will be removed from your route.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    return (await confirmAction(question)) && stations.deleteStation(projectId, station.id);
  }

  const changeOrder = (station) =>
    showOverlay(TextPromptSheet, {
      title: station.name,
      label: 'Stop number',
      initialValue: String(route.stations.indexOf(station) + 1),
      schema: createNumberInputSchema(createIntegerSchema(1, route.stations.length)),
      keyboardType: 'number-pad',
      onSave: (number) => stations.reorderStation(projectId, station.id, number - 1),
    });

  const editStation = (station) =>
    showOverlay(CoordinatesSheet, {
      title: 'Edit station',
      initialValues: station,
      onSave: (values) => updateStation(station, values),
    });

  return {
    addStation,
    deleteStation,
    updateStation,

    /** Renames `editedRoute`, or creates a route if it is undefined. */
    editRoute: (editedRoute) =>
      showOverlay(TextPromptSheet, {
        title: editedRoute ? 'Rename route' : 'New route',
        initialValue: editedRoute?.name,
        onSave: async (name) =>
          selectRoute(await stations.saveRoute(projectId, { routeId: editedRoute?.id, name })),
      }),

    showAddMenu: () =>
      showOverlay(MenuSheet, {
        title: 'Add station',
        items: [
          { icon: 'navigate-outline', title: 'Use my position', onPress: addStationAtFix },
          { icon: 'keypad-outline', title: 'Type coordinates', onPress: addStation },
          {
            icon: 'document-outline',
            title: 'Import a file',
            subtitle: 'GPX, KML or CSV',
            onPress: importFile,
          },
        ],
      }),

    showStationMenu: (station) =>
      showOverlay(MenuSheet, {
        title: station.name,
        items: [
          {
            icon: 'create-outline',
            title: 'Rename or edit coordinates',
            onPress: () => editStation(station),
          },
          { icon: 'move-outline', title: 'Move on the map', onPress: () => startMoving(station) },
          { icon: 'swap-vertical-outline', title: 'Change stop number', onPress: () => changeOrder(station) },
          {
            icon: station.active ? 'eye-off-outline' : 'eye-outline',
            title: station.active ? 'Deactivate' : 'Activate',
            onPress: () => updateStation(station, { active: !station.active }),
          },
          { icon: 'trash-outline', title: 'Delete', color: 'danger', onPress: () => deleteStation(station) },
        ],
      }),
  };
}
