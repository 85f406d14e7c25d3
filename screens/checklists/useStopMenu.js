import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { useStopFieldsEditor } from '../../components/forms/useStopFieldsEditor.js';
import { ObservationSheet } from '../../components/observations/ObservationSheet.js';
import { SpeciesSheet } from '../../components/observations/SpeciesSheet.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { createNumberInputSchema } from '../../models/formSchemas.js';
import { formatQuantity, formatStopName } from '../../models/labels.js';
import { createIntegerSchema } from '../../models/primitiveSchemas.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { isTimed } from '../../models/timer.js';
import { useDownload } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';
import { useChecklistActions } from './useChecklistActions.js';

const MAX_DURATION_MINUTES = 1440;

/** Returns a function that shows the corrections that apply to a whole stop. */
export function useStopMenu({ id, protocol }) {
  const { surveys } = useStores();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();
  const editStopFields = useStopFieldsEditor(protocol);
  const download = useDownload(protocol.id, protocol.protocolVersion);
  const { continueCount } = useChecklistActions(id);

  async function addMissedEntry(stopRef) {
    const species = await showOverlay(SpeciesSheet, { speciesList: download.species });
    if (!species) return;
    await surveys.addObservation(stopRef, { species, wasMissed: true });
    const stop = surveys.getStop(stopRef);
    await showOverlay(ObservationSheet, { protocol, stop, observation: stop.observations.at(-1) });
  }

  const editDuration = (stop) =>
    showOverlay(TextPromptSheet, {
      title: 'Time spent counting',
      label: 'Minutes',
      initialValue: String(Math.max(1, Math.round(stop.elapsedSeconds / 60))),
      schema: createNumberInputSchema(createIntegerSchema(1, MAX_DURATION_MINUTES)),
      keyboardType: 'number-pad',
      onSave: (minutes) => surveys.setStopDuration(stop, minutes),
    });

  async function deleteStop(stop) {
    const message = `The stop and its ${formatQuantity(stop.observations.length, 'entry', 'entries')} will be removed from this checklist.`;
    const question = {
      title: `Delete ${formatStopName(stop)}?`,
      message,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await confirmAction(question)) await surveys.deleteStop(stop);
  }

  return (stop) =>
    showOverlay(MenuSheet, {
      title: formatStopName(stop),
      items: [
        download &&
          !stop.skipped && { icon: 'add', title: 'Add a missed entry', onPress: () => addMissedEntry(stop) },
        !isTimed(protocol) &&
          !stop.skipped && {
            icon: 'time-outline',
            title: 'Correct the duration',
            onPress: () => editDuration(stop),
          },
        {
          icon: 'arrow-undo-outline',
          title: isOpen(stop) ? 'Back to the count' : 'Reopen stop',
          subtitle: 'Keep counting or move its position',
          onPress: () => surveys.reopenStop(stop).then(continueCount),
        },
        protocol.stopFields.length > 0 &&
          !stop.skipped && {
            icon: 'create-outline',
            title: 'Edit conditions',
            onPress: () => editStopFields(stop),
          },
        protocol.multiStop && {
          icon: 'trash-outline',
          title: 'Delete stop',
          color: 'danger',
          onPress: () => deleteStop(stop),
        },
      ],
    });
}
