import { ChipGroup } from '../../components/ChipGroup.js';
import { Field } from '../../components/forms/Field.js';
import { CheckboxRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { getOptions } from '../../models/labels.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useThemeChoice } from '../../theme/ThemeChoiceContext.js';

const THEME_OPTIONS = getOptions({ system: 'Auto', light: 'Light', dark: 'Dark', night: 'Night' });

export function DisplaySettings() {
  const { settings, device } = useStores();
  const { themeId, selectTheme } = useThemeChoice();
  const values = useStoreState('settings', (state) => state);
  const bindSetting = (name) => ({
    checked: values[name],
    onChange: (checked) => settings.setPreferences({ [name]: checked }),
  });
  return (
    <>
      <Field label="Theme" hint="Night is red on black. Owl surveys start in it.">
        <ChipGroup label="Theme" options={THEME_OPTIONS} value={themeId} onChange={selectTheme} />
      </Field>
      <CheckboxRow title="Larger text" {...bindSetting('largeText')} />
      {device.NativeMap && (
        <CheckboxRow
          title="Always use the simple map"
          subtitle="A grid with the project's map on top"
          {...bindSetting('preferGridMap')}
        />
      )}
    </>
  );
}

export const DisplaySheet = ({ onClose }) => (
  <Sheet title="Theme and display" onClose={onClose}>
    <DisplaySettings />
  </Sheet>
);
