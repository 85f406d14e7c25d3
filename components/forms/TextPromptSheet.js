import { z } from 'zod';
import { nameSchema } from '../../models/primitiveSchemas.js';
import { AppText } from '../AppText.js';
import { FormSheet } from './FormSheet.js';
import { TextField } from './TextField.js';
import { useValidatedForm } from './useValidatedForm.js';

/** Asks for one text value, by default a name, and closes with the result of `onSave(value)`. */
export function TextPromptSheet({
  message,
  label = 'Name',
  initialValue = '',
  schema = nameSchema,
  keyboardType,
  onSave,
  ...sheetProps
}) {
  const form = useValidatedForm({
    schema: z.object({ value: schema }),
    defaultValues: { value: initialValue },
    onSubmit: async ({ value }) => sheetProps.onClose(await onSave(value)),
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      {message && <AppText>{message}</AppText>}
      <TextField
        form={form}
        name="value"
        label={label}
        keyboardType={keyboardType}
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
