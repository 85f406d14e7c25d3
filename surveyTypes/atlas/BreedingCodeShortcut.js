import { Chip } from '../../components/Chip.js';
import { BreedingCodeSheet } from '../../components/observations/BreedingCodeSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { useStores } from '../../stores/StoresContext.js';

export function BreedingCodeShortcut({ stopRef, protocol, observation }) {
  const { surveys } = useStores();
  const showOverlay = useOverlay();
  const value = observation.breedingCode;

  async function chooseCode() {
    const breedingCode = await showOverlay(BreedingCodeSheet, {
      breedingCodes: protocol.breedingCodes,
      value,
    });
    if (breedingCode !== undefined) {
      await surveys.updateObservation(stopRef, observation.id, { breedingCode });
    }
  }

  return (
    <Chip
      dense
      label={value ?? '–'}
      caption="Breeding"
      aria-label={`Breeding code: ${value ?? 'none'}`}
      onPress={chooseCode}
    />
  );
}
