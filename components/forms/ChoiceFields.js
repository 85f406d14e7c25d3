import { useController } from 'react-hook-form';
import { ChipGroup } from '../ChipGroup.js';
import { CheckboxRow } from '../ListRow.js';
import { Field } from './Field.js';
import { Select } from './Select.js';

export function useFieldValue(form, name) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return { value, onChange };
}

export function SelectField({ form, name, ...selectProps }) {
  return <Select {...useFieldValue(form, name)} {...selectProps} />;
}

export function ChipField({ form, name, label, hint, options }) {
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label} options={options} {...useFieldValue(form, name)} />
    </Field>
  );
}

/** Holds the string `true` or `false`, since project field values are strings. */
export function CheckboxField({ form, name, label }) {
  const { value, onChange } = useFieldValue(form, name);
  return (
    <CheckboxRow title={label} checked={value === 'true'} onChange={(checked) => onChange(String(checked))} />
  );
}
