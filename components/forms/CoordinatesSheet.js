import { coordinatesFormSchema, stationFormSchema } from '../../models/formSchemas.js';
import { Caption } from '../AppText.js';
import { FormSheet } from './FormSheet.js';
import { NUMBER_KEYBOARD, TextField } from './TextField.js';
import { useValidatedForm } from './useValidatedForm.js';

/** Edits `{lat, lng}` in decimal degrees, and `name` too if `initialValues` has one. */
export function CoordinatesSheet({ title, message, initialValues: { name, lat, lng }, onSave, onClose }) {
  const form = useValidatedForm({
    schema: name === undefined ? coordinatesFormSchema : stationFormSchema,
    defaultValues: { name, lat: String(lat ?? ''), lng: String(lng ?? '') },
    onSubmit: async (values) => onClose(await onSave(values)),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      {name !== undefined && (
        <TextField form={form} name="name" label="Name" selectTextOnFocus onSubmitEditing={form.submit} />
      )}
      <TextField
        form={form}
        name="lat"
        label="Latitude"
        hint="Decimal degrees; negative is south."
        keyboardType={NUMBER_KEYBOARD}
      />
      <TextField
        form={form}
        name="lng"
        label="Longitude"
        hint="Decimal degrees; negative is west."
        keyboardType={NUMBER_KEYBOARD}
      />
      {message && <Caption>{message}</Caption>}
    </FormSheet>
  );
}
