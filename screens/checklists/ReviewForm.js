import { useState } from 'react';
import { Caption } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card, FactList } from '../../components/Card.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { Field } from '../../components/forms/Field.js';
import { ProjectFieldsSheet } from '../../components/forms/ProjectFields.js';
import { Input } from '../../components/forms/TextField.js';
import { ListRow } from '../../components/ListRow.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { Row, Stack } from '../../components/Stack.js';
import { reportErrors } from '../../components/toasts.js';
import { getWeatherFields } from '../../models/fieldDefinitions.js';
import { EFFORT_LABELS, formatDistance, joinLabels } from '../../models/labels.js';
import { surveyContentSchema } from '../../models/surveySchema.js';
import { isTimed } from '../../models/timer.js';
import { canRevertToDraft, isEditable } from '../../models/uploadQueue.js';
import { useStores } from '../../stores/StoresContext.js';
import { ChecklistStatus } from './ChecklistStatus.js';
import { EffortSheet } from './EffortSheet.js';
import { getCompletenessQuestion } from './questions.js';
import { formatFieldValues } from './summaryLabels.js';
import { useChecklistActions } from './useChecklistActions.js';

const ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Effort and weather: rows that open a sheet while the checklist is editable. */
function ConditionRows({ survey }) {
  const { surveys } = useStores();
  const showOverlay = useOverlay();
  const fields = getWeatherFields(survey.protocol);
  const getEditProps = (sheet, sheetProps) =>
    isEditable(survey) && { chevron: true, onPress: () => showOverlay(sheet, sheetProps) };

  const renderWeatherRow = (name, title) => (
    <ListRow
      icon="partly-sunny-outline"
      title={title}
      subtitle={formatFieldValues(fields, survey[name]) || 'Not recorded'}
      {...getEditProps(ProjectFieldsSheet, {
        title,
        fields,
        // The end weather starts from the start weather, which has usually changed little.
        values: Object.keys(survey[name]).length > 0 ? survey[name] : survey.weather,
        onSave: (values) => surveys.updateSurvey(survey.id, { [name]: values }),
      })}
    />
  );

  return (
    <Stack gap="sm">
      {!isTimed(survey.protocol) && (
        <ListRow
          icon="walk-outline"
          title="Effort"
          subtitle={joinLabels(
            EFFORT_LABELS[survey.effortType],
            survey.travelDistanceM && formatDistance(survey.travelDistanceM),
          )}
          {...getEditProps(EffortSheet, { survey })}
        />
      )}
      {fields.length > 0 && renderWeatherRow('weather', 'Weather at the start')}
      {fields.length > 0 && renderWeatherRow('endWeather', 'Weather at the end')}
    </Stack>
  );
}

function EditableDetails({ survey }) {
  const { surveys } = useStores();
  const { submitChecklist, saveDraft, continueCount } = useChecklistActions(survey.id);
  const [comment, setComment] = useState(survey.comment);
  const getCommentError = (text) =>
    surveyContentSchema.shape.comment.safeParse(text).error?.issues[0].message;
  const commentError = getCommentError(comment);
  const question = getCompletenessQuestion(survey.protocol);

  function changeComment(text) {
    setComment(text);
    if (!getCommentError(text)) reportErrors(() => surveys.updateSurvey(survey.id, { comment: text }));
  }

  return (
    <>
      <ConditionRows survey={survey} />
      <Field label={question}>
        <ChipGroup
          label={question}
          options={ANSWERS}
          value={survey.allSpeciesReported}
          onChange={(allSpeciesReported) => surveys.updateSurvey(survey.id, { allSpeciesReported })}
        />
      </Field>
      <Field label="Comment" errorMessage={commentError}>
        <Input
          aria-label="Comment"
          multiline
          invalid={Boolean(commentError)}
          value={comment}
          onChangeText={changeComment}
        />
      </Field>
      <Button variant="primary" label="Submit" disabled={Boolean(commentError)} onPress={submitChecklist} />
      <Row>
        <Button compact label="Save draft" disabled={Boolean(commentError)} onPress={saveDraft} />
        <Button compact label="Back to the count" onPress={continueCount} />
      </Row>
    </>
  );
}

function SubmittedDetails({ survey }) {
  const { surveys } = useStores();
  const answer = ANSWERS.find(({ value }) => value === survey.allSpeciesReported);
  return (
    <>
      <FactList
        facts={[
          ['All species reported', answer?.label],
          ['Comment', survey.comment],
        ]}
      />
      <Card completed={survey.status === 'synced'}>
        <ChecklistStatus survey={survey} />
        {survey.status === 'synced' && (
          <Caption>A synced checklist is read-only. To correct it, contact the project team.</Caption>
        )}
        {canRevertToDraft(survey) && (
          <Button label="Return to draft and edit" onPress={() => surveys.revertToDraft(survey.id)} />
        )}
      </Card>
      <ConditionRows survey={survey} />
    </>
  );
}

function EmptyDetails({ survey }) {
  const { continueCount, deleteChecklist } = useChecklistActions(survey.id);
  return (
    <>
      <Banner message="A checklist needs at least one stop before it can be saved or submitted." />
      <Button variant="primary" label="Back to the count" onPress={continueCount} />
      <Button variant="danger" label="Delete checklist" onPress={deleteChecklist} />
    </>
  );
}

export function ReviewForm({ survey, hasStops }) {
  if (!isEditable(survey)) return <SubmittedDetails survey={survey} />;
  return hasStops ? <EditableDetails survey={survey} /> : <EmptyDetails survey={survey} />;
}
