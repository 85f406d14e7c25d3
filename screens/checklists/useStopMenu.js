import { useStopFieldsEditor } from '../../components/forms/useStopFieldsEditor.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatQuantity, formatStopName } from '../../models/labels.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { useStores } from '../../stores/StoresContext.js';
import { useChecklistActions } from './useChecklistActions.js';

/** Returns a function that shows the corrections that apply to a whole stop. */
export function useStopMenu({ id, protocol }) {
  const { surveys } = useStores();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();
  const editStopFields = useStopFieldsEditor(protocol);
  const { continueCount } = useChecklistActions(id);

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
        {
          icon: 'arrow-undo-outline',
          title: isOpen(stop) ? 'Back to the count' : 'Reopen stop',
          subtitle: 'Add entries or move its position',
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
