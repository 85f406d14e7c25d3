import { getStopFields } from '../../models/fieldDefinitions.js';
import { useStores } from '../../stores/StoresContext.js';
import { useOverlay } from '../overlays/OverlayProvider.js';
import { getFormValues, ProjectFieldsSheet } from './ProjectFields.js';

/** Returns `editStopFields(stop)`, which shows all of the stop's fields in one sheet. */
export function useStopFieldsEditor(protocol) {
  const { surveys } = useStores();
  const showOverlay = useOverlay();
  const fields = getStopFields(protocol);
  return (stop) =>
    showOverlay(ProjectFieldsSheet, {
      title: 'Conditions at this stop',
      fields,
      values: stop.stopFieldValues,
      onSave: (values) => surveys.setStopFieldValues(stop, getFormValues(fields, values)),
    });
}
