import { z } from 'zod';
import { getBandOptions } from '../../models/distanceBands.js';
import { observationFormSchema } from '../../models/formSchemas.js';
import { getPosition, hasPosition } from '../../models/geodesy.js';
import {
  AGE_LABELS,
  DETECTION_LABELS,
  formatDistanceAndBearing,
  getOptions,
  joinLabels,
  SEX_LABELS,
} from '../../models/labels.js';
import { getTimingOptions } from '../../models/observations.js';
import { getObservedSpecies } from '../../models/surveyTotals.js';
import { isTimed } from '../../models/timer.js';
import { useDownload } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';
import { Button } from '../Button.js';
import { ChipField, SelectField, useFieldValue } from '../forms/ChoiceFields.js';
import { Field } from '../forms/Field.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';
import { useValidatedForm } from '../forms/useValidatedForm.js';
import { CheckboxRow, ListRow } from '../ListRow.js';
import { useConfirmation } from '../overlays/Dialog.js';
import { useOverlay } from '../overlays/OverlayProvider.js';
import { BreedingCodeSheet } from './BreedingCodeSheet.js';
import { PinSheet } from './PinSheet.js';
import { SpeciesSheet } from './SpeciesSheet.js';

const formSchema = observationFormSchema.extend({
  species: z.any(),
  position: z.any(),
  elapsedSeconds: z.int().nullable(),
});
const withUnknownOption = (labels) => [{ value: null, label: 'Unknown' }, ...getOptions(labels)];

/** A row that edits the form field `name` in another sheet. `describeValue` returns the row's text. */
function SheetField({ form, name, label, sheet, sheetProps, describeValue, disabled }) {
  const showOverlay = useOverlay();
  const { value, onChange } = useFieldValue(form, name);
  const title = describeValue(value);

  async function editValue() {
    const result = await showOverlay(sheet, { ...sheetProps, value });
    if (result !== undefined) onChange(result);
  }

  return (
    <Field label={label}>
      <ListRow
        title={title}
        aria-label={`${label}: ${title}`}
        chevron
        disabled={disabled}
        onPress={editValue}
      />
    </Field>
  );
}

function RepeatPhasesField({ form, phases }) {
  const { value, onChange } = useFieldValue(form, 'repeatPhaseIds');
  const togglePhase = (phaseId, checked) =>
    onChange(phases.map(({ id }) => id).filter((id) => (id === phaseId ? checked : value.includes(id))));
  return (
    <Field label="Detected again in">
      {phases.map(({ id, name }) => (
        <CheckboxRow
          key={id}
          title={name}
          checked={value.includes(id)}
          onChange={(checked) => togglePhase(id, checked)}
        />
      ))}
    </Field>
  );
}

/** Edits or deletes `observation`. Nothing changes until Save. */
export function ObservationSheet({ protocol, stop, observation, onClose }) {
  const { surveys } = useStores();
  const confirmAction = useConfirmation();
  const download = useDownload(protocol.id, protocol.protocolVersion);
  const species = getObservedSpecies(stop, observation);
  const { breedingCodes, distanceBands, phases } = protocol;
  const laterPhases = observation.phaseId
    ? phases.slice(phases.findIndex(({ id }) => id === observation.phaseId) + 1)
    : [];
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      ...observation,
      species,
      elapsedSeconds: null,
      count: String(observation.count),
      position: hasPosition(observation) ? getPosition(observation) : null,
      distanceBand: observation.manualBand ? observation.distanceBand : null,
    },
    onSubmit: async (changes) => onClose(await surveys.updateObservation(stop, observation.id, changes)),
  });

  async function deleteEntry() {
    const message = `${species.commonName} ×${observation.count} will be removed from this stop.`;
    if (
      await confirmAction({ title: 'Delete this entry?', message, confirmLabel: 'Delete', destructive: true })
    ) {
      onClose(await surveys.deleteObservation(stop, observation.id));
    }
  }

  return (
    <FormSheet
      form={form}
      title={joinLabels(`Entry in minute ${observation.minuteOfCount}`, observation.late && 'Late')}
      onClose={onClose}
    >
      <SheetField
        form={form}
        name="species"
        label="Species"
        sheet={SpeciesSheet}
        sheetProps={{ speciesList: download?.species }}
        disabled={!download}
        describeValue={({ commonName }) => commonName}
      />
      <TextField
        form={form}
        name="count"
        label="Count"
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <ChipField form={form} name="detection" label="Detection" options={getOptions(DETECTION_LABELS)} />
      {breedingCodes.length > 0 && (
        <SheetField
          form={form}
          name="breedingCode"
          label="Breeding code"
          sheet={BreedingCodeSheet}
          sheetProps={{ breedingCodes }}
          describeValue={(code) =>
            joinLabels(code ?? 'None', breedingCodes.find((entry) => entry.code === code)?.meaning)
          }
        />
      )}
      <SheetField
        form={form}
        name="position"
        label="Pin"
        sheet={PinSheet}
        sheetProps={{ stop, protocol, label: species.code }}
        disabled={!hasPosition(stop)}
        describeValue={(position) => (position ? formatDistanceAndBearing(stop, position) : 'Not placed')}
      />
      {distanceBands.length > 0 && (
        <SelectField
          form={form}
          name="distanceBand"
          label="Distance band"
          options={[{ value: null, label: 'From the pin' }, ...getBandOptions(distanceBands)]}
        />
      )}
      <ChipField form={form} name="sex" label="Sex" options={withUnknownOption(SEX_LABELS)} />
      <ChipField form={form} name="age" label="Age" options={withUnknownOption(AGE_LABELS)} />
      {isTimed(protocol) && (
        <SelectField
          form={form}
          name="elapsedSeconds"
          label="First detected"
          options={[
            { value: null, label: `As entered, in minute ${observation.minuteOfCount}` },
            ...getTimingOptions(stop, protocol),
          ]}
        />
      )}
      {laterPhases.length > 0 && <RepeatPhasesField form={form} phases={laterPhases} />}
      <TextField form={form} name="comment" label="Note" multiline />
      <Button variant="danger" icon="trash-outline" label="Delete entry" onPress={deleteEntry} />
    </FormSheet>
  );
}
