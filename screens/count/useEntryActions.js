import { useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import { ObservationSheet } from '../../components/observations/ObservationSheet.js';
import { usePinConfirmation } from '../../components/observations/stopMap.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatObservationDetails } from '../../models/labels.js';
import { getObservedSpecies } from '../../models/surveyTotals.js';
import { useStores } from '../../stores/StoresContext.js';
import { useCount } from './CountContext.js';

/** The count screen's actions on observations. They read the stop when called, so their identity is stable. */
export function useEntryActions() {
  const { surveys, device } = useStores();
  const { protocol, stopRef, view } = useCount();
  const showOverlay = useOverlay();
  const confirmPin = usePinConfirmation(protocol);

  return useMemo(() => {
    const selectEntry = (selectedObservationId) =>
      view.setState({ selectedObservationId, pressedPinId: null, quickField: null });

    async function addEntry(species) {
      const { detection, isFlyover } = view.getState();
      const id = createUuid();
      view.setState({ isFlyover: false, isPlacingStop: false });
      selectEntry(null);
      const isSaved = await surveys.addObservation(stopRef, {
        id,
        species,
        detection: isFlyover ? 'flyover' : detection,
      });
      if (isSaved) device.haptics.signalEntry();
      return id;
    }

    function editEntry(observationId) {
      const stop = surveys.getStop(stopRef);
      const observation = stop.observations.find(({ id }) => id === observationId);
      return showOverlay(ObservationSheet, { protocol, stop, observation });
    }

    async function placeEntry(observationId, position) {
      if (!(await confirmPin(surveys.getStop(stopRef), position))) return;
      if (await surveys.setObservationPosition(stopRef, observationId, position)) {
        device.haptics.signalEntry();
      }
    }

    function showEntries() {
      const stop = surveys.getStop(stopRef);
      const items = stop.observations.map((observation) => ({
        icon: observation.lat === null ? 'ellipse-outline' : 'location',
        title: getObservedSpecies(stop, observation).commonName,
        subtitle: formatObservationDetails(observation, protocol),
        value: `×${observation.count}`,
        onPress: () => selectEntry(observation.id),
      }));
      const emptyItem = { title: 'Nothing recorded at this stop yet.', subtitle: 'Tap a species to add it.' };
      return showOverlay(MenuSheet, {
        title: 'Choose an entry to place or edit',
        items: items.length > 0 ? items.reverse() : [emptyItem],
      });
    }

    const addAndEditEntry = async (species) => editEntry(await addEntry(species));

    return { addEntry, addAndEditEntry, editEntry, placeEntry, selectEntry, showEntries };
  }, [surveys, device, protocol, stopRef, view, showOverlay, confirmPin]);
}
