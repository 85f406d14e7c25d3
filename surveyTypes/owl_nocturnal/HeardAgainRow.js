import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { ChipStrip } from '../../components/ChipStrip.js';
import { getCompassPoint, hasPosition } from '../../models/geodesy.js';
import { formatDistance, joinLabels } from '../../models/labels.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { getObservedSpecies } from '../../models/surveyTotals.js';
import { getPhaseAt } from '../../models/timer.js';
import { useStores } from '../../stores/StoresContext.js';
import { useElapsedSeconds, useStop } from '../../stores/surveyHooks.js';

/** One toggle per bird of an earlier phase, which marks it as heard in this phase without adding a bird. */
export function HeardAgainRow({ stopRef, protocol }) {
  const { surveys, device } = useStores();
  const stop = useStop(stopRef, (current) => current);
  const phase = getPhaseAt(protocol.phases, useElapsedSeconds(stopRef));
  const earlierObservations =
    phase && isOpen(stop) ? stop.observations.filter(({ phaseId }) => phaseId !== phase.id) : [];

  function formatName(observation) {
    const sameSpecies = stop.observations.filter(
      ({ speciesCode }) => speciesCode === observation.speciesCode,
    );
    const { commonName } = getObservedSpecies(stop, observation);
    return sameSpecies.length > 1 ? `${commonName} ${sameSpecies.indexOf(observation) + 1}` : commonName;
  }

  const formatPin = (observation) =>
    hasPosition(observation) &&
    `${formatDistance(observation.distanceM)} ${getCompassPoint(stop, observation)}`;

  async function toggleRepeat(observation) {
    if (await surveys.toggleRepeatPhase(stopRef, observation.id)) device.haptics.signalEntry();
  }

  return (
    <ChipStrip>
      {earlierObservations.length === 0 && (
        <AppText variant="compact" color="mutedText" allowFontScaling={false}>
          Owls from earlier periods appear here.
        </AppText>
      )}
      {earlierObservations.map((observation) => (
        <Chip
          key={observation.id}
          role="checkbox"
          label={formatName(observation)}
          caption={joinLabels('Heard again', formatPin(observation))}
          selected={observation.repeatPhaseIds.includes(phase.id)}
          onPress={() => toggleRepeat(observation)}
        />
      ))}
    </ChipStrip>
  );
}
