import { useWatch } from 'react-hook-form';
import { ChipField } from '../../components/forms/ChoiceFields.js';
import { FormSheet } from '../../components/forms/FormSheet.js';
import { TextField } from '../../components/forms/TextField.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { effortFormSchema } from '../../models/formSchemas.js';
import { EFFORT_LABELS, getOptions } from '../../models/labels.js';
import { useStores } from '../../stores/StoresContext.js';

const EFFORT_HINTS = {
  stationary: 'You stayed in one spot.',
  traveling: 'You covered some distance while counting.',
  incidental: "Counting wasn't the reason you were there.",
};

export function EffortSheet({ survey, onClose }) {
  const { surveys } = useStores();
  const form = useValidatedForm({
    schema: effortFormSchema,
    defaultValues: {
      effortType: survey.effortType,
      travelDistanceM: survey.travelDistanceM ? String(survey.travelDistanceM / 1000) : '',
    },
    onSubmit: async (changes) => onClose(await surveys.updateSurvey(survey.id, changes)),
  });
  const effortType = useWatch({ control: form.control, name: 'effortType' });
  return (
    <FormSheet form={form} title="Effort" onClose={onClose}>
      <ChipField
        form={form}
        name="effortType"
        label="Type of visit"
        hint={EFFORT_HINTS[effortType]}
        options={getOptions(EFFORT_LABELS)}
      />
      {effortType === 'traveling' && (
        <TextField
          form={form}
          name="travelDistanceM"
          label="Distance travelled (km)"
          keyboardType="decimal-pad"
        />
      )}
    </FormSheet>
  );
}
