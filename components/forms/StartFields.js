import { StyleSheet } from 'react-native';
import { startFormSchema } from '../../models/formSchemas.js';
import { useStores } from '../../stores/StoresContext.js';
import { Row } from '../Stack.js';
import { FormSheet } from './FormSheet.js';
import { NUMBER_KEYBOARD, TextField } from './TextField.js';
import { useValidatedForm } from './useValidatedForm.js';

/** The date, start time and observer count of a survey. */
export function StartFields({ form }) {
  return (
    <Row wrap style={styles.fields}>
      <TextField form={form} name="date" label="Date" keyboardType={NUMBER_KEYBOARD} style={styles.date} />
      <TextField
        form={form}
        name="startTime"
        label="Start time"
        keyboardType={NUMBER_KEYBOARD}
        style={styles.field}
      />
      <TextField
        form={form}
        name="observers"
        label="Observers"
        keyboardType="number-pad"
        selectTextOnFocus
        style={styles.field}
      />
    </Row>
  );
}

export function StartSheet({ survey: { id, date, startTime, observers }, onClose }) {
  const { surveys } = useStores();
  const form = useValidatedForm({
    schema: startFormSchema,
    defaultValues: { date, startTime, observers: String(observers) },
    onSubmit: async (changes) => onClose(await surveys.updateSurvey(id, changes)),
  });
  return (
    <FormSheet form={form} title="Date, time and observers" onClose={onClose}>
      <StartFields form={form} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 136 },
  field: { flexGrow: 1, flexBasis: 100 },
});
