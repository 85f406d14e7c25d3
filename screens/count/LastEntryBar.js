import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { STRIP_HEIGHT } from '../../components/ChipStrip.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { Row } from '../../components/Stack.js';
import { Touchable } from '../../components/Touchable.js';
import { formatBand } from '../../models/distanceBands.js';
import { DETECTION_LABELS, formatDuration } from '../../models/labels.js';
import { formatShortName } from '../../models/species/shortName.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { getObservedSpecies } from '../../models/surveyTotals.js';
import { getElapsedSeconds } from '../../models/timer.js';
import { useStores } from '../../stores/StoresContext.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { LARGE_TEXT_SCALE, SPACING } from '../../theme/tokens.js';
import {
  findObservation,
  selectActiveId,
  useActiveObservation,
  useCount,
  useCurrentStop,
  useViewState,
} from './CountContext.js';
import { useEntryActions } from './useEntryActions.js';

const TIMER_RESET_QUESTION_SECONDS = 60;

const QuickFieldChip = memo(function QuickFieldChip({ field, name, label }) {
  const { view } = useCount();
  const isExpanded = useViewState((state) => state.quickField === field);
  const toggleChoices = () => view.setState({ quickField: isExpanded ? null : field });
  return (
    <Chip
      dense
      label={label}
      aria-label={`${name}: ${label}`}
      selected={isExpanded}
      onPress={toggleChoices}
      style={styles.chip}
    />
  );
});

const IncrementChip = memo(function IncrementChip() {
  const { surveys, device } = useStores();
  const { stopRef, view } = useCount();

  async function incrementCount() {
    const { id } = findObservation(surveys.getStop(stopRef), selectActiveId(view.getState()));
    if (await surveys.incrementObservationCount(stopRef, id)) device.haptics.signalEntry();
  }

  return <Chip dense label="+1" aria-label="Add one to the count" onPress={incrementCount} />;
});

const UndoChip = memo(function UndoChip() {
  const { surveys } = useStores();
  const { stopRef } = useCount();
  const { selectEntry } = useEntryActions();
  const showOverlay = useOverlay();
  const canUndo = useCurrentStop((stop) => isOpen(stop) && stop.observations.length > 0);

  async function undoEntry() {
    selectEntry(null);
    const { observations, startObservationId, timer } = surveys.getStop(stopRef);
    const elapsedSeconds = getElapsedSeconds(timer, surveys.readClock());
    if (observations.at(-1)?.id !== startObservationId || elapsedSeconds < TIMER_RESET_QUESTION_SECONDS) {
      return surveys.undoObservation(stopRef);
    }
    const resetsTimer = await showOverlay(Dialog, {
      title: 'Reset the timer too?',
      message: `This entry started the count ${formatDuration(elapsedSeconds)} ago.`,
      actions: [
        { label: 'Undo and reset the timer', value: true },
        { label: 'Undo and keep counting', value: false },
      ],
    });
    if (resetsTimer === undefined) return undefined;
    return resetsTimer
      ? surveys.undoObservation(stopRef)
      : surveys.deleteObservation(stopRef, startObservationId);
  }

  return (
    <Chip dense label="Undo" caption="last" aria-label="Undo last" disabled={!canUndo} onPress={undoEntry} />
  );
});

function EntryControls({ observation, isNarrow }) {
  const { protocol, stopRef } = useCount();
  const { editEntry } = useEntryActions();
  const { EntryShortcut } = getSurveyType(protocol);
  const commonName = useCurrentStop((stop) => getObservedSpecies(stop, observation).commonName);
  const { distanceBands } = protocol;

  return (
    <>
      <Touchable
        aria-label={`Edit ${commonName}`}
        onPress={() => editEntry(observation.id)}
        style={styles.name}
      >
        <AppText
          variant="compact"
          color="link"
          bold
          numberOfLines={2}
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
        >
          {isNarrow ? observation.speciesCode : formatShortName(commonName)}
        </AppText>
        {observation.late && (
          <AppText variant="compact" color="danger" allowFontScaling={false}>
            Late
          </AppText>
        )}
      </Touchable>
      <QuickFieldChip field="count" name="Count" label={`×${observation.count}`} />
      {!isNarrow && <IncrementChip />}
      <QuickFieldChip field="detection" name="Detection" label={DETECTION_LABELS[observation.detection]} />
      {distanceBands.length > 0 && (
        <QuickFieldChip
          field="distanceBand"
          name="Distance band"
          label={
            observation.distanceBand === null ? 'Band' : formatBand(distanceBands, observation.distanceBand)
          }
        />
      )}
      {EntryShortcut && <EntryShortcut stopRef={stopRef} protocol={protocol} observation={observation} />}
    </>
  );
}

export function LastEntryBar({ isNarrow }) {
  const observation = useActiveObservation();
  return (
    <Row testID="last-entry" gap="xs" style={styles.bar}>
      {observation ? (
        <EntryControls observation={observation} isNarrow={isNarrow} />
      ) : (
        <AppText
          variant="caption"
          color="mutedText"
          maxFontSizeMultiplier={LARGE_TEXT_SCALE}
          style={styles.name}
        >
          No entries at this stop
        </AppText>
      )}
      <UndoChip />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: STRIP_HEIGHT, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  name: { flex: 1, paddingLeft: SPACING.xs },
  chip: { flexShrink: 1, maxWidth: 84, paddingHorizontal: 2 },
});
