import { IconButton } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { ChipStrip } from '../../components/ChipStrip.js';
import { useStopFieldsEditor } from '../../components/forms/useStopFieldsEditor.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatFieldValue, getStopFields } from '../../models/fieldDefinitions.js';
import { useStores } from '../../stores/StoresContext.js';
import { useCount, useCurrentStop } from './CountContext.js';

/** The project's per-stop fields. A counter or checkbox takes one tap and a choice two. */
export function StopFieldsStrip() {
  const { surveys } = useStores();
  const { protocol, stopRef } = useCount();
  const values = useCurrentStop((stop) => stop.stopFieldValues);
  const isSkipped = useCurrentStop((stop) => stop.skipped);
  const showOverlay = useOverlay();
  const editStopFields = useStopFieldsEditor(protocol);
  const editAllFields = () => editStopFields(surveys.getStop(stopRef));
  if (protocol.stopFields.length === 0) return null;

  function getChipProps(field, value) {
    const setValue = (newValue) => surveys.setStopFieldValues(stopRef, { [field.id]: newValue });
    switch (field.type) {
      case 'counter':
        return { caption: `${field.label} +1`, onPress: () => surveys.incrementStopField(stopRef, field.id) };
      case 'checkbox':
        return {
          role: 'checkbox',
          selected: value === 'true',
          onPress: () => setValue(String(value !== 'true')),
        };
      case 'choice': {
        const items = field.choices.map((choice) => ({
          title: choice.label,
          icon: choice.value === value ? 'radio-button-on' : 'radio-button-off',
          onPress: () => setValue(choice.value),
        }));
        return { onPress: () => showOverlay(MenuSheet, { title: field.label, items }) };
      }
      default:
        return { onPress: editAllFields };
    }
  }

  return (
    <ChipStrip>
      <IconButton
        icon="create-outline"
        label="Edit conditions at this stop"
        color="link"
        disabled={isSkipped}
        onPress={editAllFields}
      />
      {getStopFields(protocol).map((field) => {
        const value = values[field.id];
        // A choice's label continues with its explanation after a comma.
        const label = value === undefined ? '–' : formatFieldValue(field, value).split(',')[0];
        return (
          <Chip
            key={field.id}
            label={label}
            caption={field.label}
            aria-label={`${field.label}: ${label}`}
            disabled={isSkipped}
            {...getChipProps(field, value)}
          />
        );
      })}
    </ChipStrip>
  );
}
