import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/AppText.js';
import { IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { ObservationSheet } from '../../components/observations/ObservationSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Row, Stack } from '../../components/Stack.js';
import { Touchable } from '../../components/Touchable.js';
import { getStopFields } from '../../models/fieldDefinitions.js';
import {
  formatDuration,
  formatObservationDetails,
  formatStopName,
  formatStopPosition,
  joinLabels,
} from '../../models/labels.js';
import { isOpen } from '../../models/stopLifecycle.js';
import { exceedsExpectedCount, getEffortSeconds, summarizeStops } from '../../models/surveyTotals.js';
import { isTimed } from '../../models/timer.js';
import { isEditable } from '../../models/uploadQueue.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { SPACING } from '../../theme/tokens.js';
import { formatFieldValues, formatTotals } from './summaryLabels.js';
import { useStopMenu } from './useStopMenu.js';

function formatStopResult(stop, protocol) {
  if (stop.skipped) return joinLabels('Skipped, not surveyed', stop.skipReason);
  const effortSeconds = getEffortSeconds(stop, protocol);
  const effort = `${effortSeconds < protocol.countMinutes * 60 ? 'Ended early at' : 'Counted for'} ${formatDuration(effortSeconds)}`;
  const totals =
    stop.observations.length > 0 ? formatTotals(summarizeStops([stop]), protocol) : 'Nothing detected';
  return joinLabels(totals, isOpen(stop) ? 'Still counting' : effort);
}

export function StopHeader({ survey, stop, number }) {
  const { protocol } = survey;
  const showStopMenu = useStopMenu(survey);
  const name = formatStopName(stop);
  const progress = isTimed(protocol)
    ? Math.min(1, stop.elapsedSeconds / (protocol.countMinutes * 60))
    : Number(!stop.skipped);
  const conditions = formatFieldValues(getStopFields(protocol), stop.stopFieldValues);
  return (
    <Stack gap="xs" testID="review-stop" style={styles.stopHeader}>
      <Row>
        <Stack gap="none" fill>
          <AppText bold>{protocol.multiStop && stop.stationName ? `${number}. ${name}` : name}</AppText>
          <Caption color="text">{formatStopResult(stop, protocol)}</Caption>
        </Stack>
        {isEditable(survey) && (
          <IconButton
            icon="ellipsis-horizontal"
            color="link"
            label={`Change ${name}`}
            onPress={() => showStopMenu(stop)}
          />
        )}
      </Row>
      <ProgressBar label={`Time counted at ${name}`} progress={progress} />
      {!stop.skipped && (
        <Caption>{[formatStopPosition(stop), conditions].filter(Boolean).join('\n')}</Caption>
      )}
    </Stack>
  );
}

/** One species at one stop: its total and each of its entries. */
export function StopSpeciesCard({ survey, stop, total }) {
  const { protocol } = survey;
  const showOverlay = useOverlay();
  const { commonName } = total.species;
  const note = getSurveyType(protocol).describeSpeciesTotal(total, protocol);

  function renderEntry(observation) {
    const text = joinLabels(`×${observation.count}`, formatObservationDetails(observation, protocol));
    if (!isEditable(survey)) return <Caption key={observation.id}>{text}</Caption>;
    return (
      <Touchable
        key={observation.id}
        aria-label={`Edit ${commonName} ${text}`}
        onPress={() => showOverlay(ObservationSheet, { protocol, stop, observation })}
      >
        <Row>
          <Caption style={styles.text}>{text}</Caption>
          <Icon name="create-outline" color="link" />
        </Row>
      </Touchable>
    );
  }

  return (
    <Card gap="none" style={[styles.speciesCard, isEditable(survey) && styles.editableCard]}>
      <Row>
        <AppText style={styles.text}>{commonName}</AppText>
        <AppText bold>{total.individualCount}</AppText>
      </Row>
      {note && <Caption color="text">{note}</Caption>}
      {total.observations.map(renderEntry)}
    </Card>
  );
}

export function SpeciesTotalRow({ survey: { protocol }, total }) {
  const isHigh = exceedsExpectedCount(total);
  return (
    <ListRow
      title={total.species.commonName}
      subtitle={joinLabels(
        isHigh && 'High count',
        getSurveyType(protocol).describeSpeciesTotal(total, protocol),
      )}
      icon={isHigh && 'warning'}
      value={total.individualCount}
    />
  );
}

const styles = StyleSheet.create({
  stopHeader: { marginTop: SPACING.xs },
  speciesCard: { paddingVertical: SPACING.sm },
  editableCard: { paddingBottom: 0 },
  text: { flex: 1 },
});
