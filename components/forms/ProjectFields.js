import { z } from 'zod';
import { createFieldValuesSchema } from '../../models/fieldDefinitions.js';
import { CheckboxField, SelectField } from './ChoiceFields.js';
import { FormSheet } from './FormSheet.js';
import { NUMBER_KEYBOARD, TextField } from './TextField.js';
import { useValidatedForm } from './useValidatedForm.js';

const KEYBOARD_TYPES = { number: NUMBER_KEYBOARD, counter: 'number-pad', text: 'default' };

export const getFormValues = (fields, values = {}) =>
  Object.fromEntries(fields.map(({ id }) => [id, values[id] ?? '']));

/** Inputs for a project's weather or stop `fields`, bound to the object `name` of `form`. */
export function ProjectFields({ form, name, fields }) {
  return fields.map(({ id, type, label, unit, choices }) => {
    const props = { form, name: `${name}.${id}`, label: unit ? `${label} (${unit})` : label };
    if (type === 'checkbox') return <CheckboxField key={id} {...props} />;
    if (type === 'choice') {
      return <SelectField key={id} {...props} options={[{ value: '', label: 'Not recorded' }, ...choices]} />;
    }
    return <TextField key={id} {...props} keyboardType={KEYBOARD_TYPES[type]} selectTextOnFocus />;
  });
}

/** `onSave` receives the values without the empty ones. */
export function ProjectFieldsSheet({ title, fields, values, onSave, onClose }) {
  const form = useValidatedForm({
    schema: z.object({ values: createFieldValuesSchema(fields) }),
    defaultValues: { values: getFormValues(fields, values) },
    onSubmit: async (result) => onClose(await onSave(result.values)),
  });
  return (
    <FormSheet form={form} title={title} onClose={onClose}>
      <ProjectFields form={form} name="values" fields={fields} />
    </FormSheet>
  );
}
