import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { FactList } from '../../components/Card.js';
import { formatQuantity, formatSurveyStart } from '../../models/labels.js';
import { getReviewWarnings } from '../../models/reviewWarnings.js';
import { getSurveyDurationMinutes, summarizeStops } from '../../models/surveyTotals.js';
import { isEditable } from '../../models/uploadQueue.js';
import { formatStopCounts, formatTotals } from './summaryLabels.js';

export function ReviewSummary({ survey, stops }) {
  const summary = summarizeStops(stops);
  const durationMinutes = getSurveyDurationMinutes(stops, survey.protocol);
  const warnings = isEditable(survey) ? getReviewWarnings(stops, survey.protocol) : [];
  return (
    <>
      <AppText variant="title">{survey.protocol.name}</AppText>
      <FactList
        facts={[
          ['Started', formatSurveyStart(survey)],
          ['Duration', durationMinutes > 0 ? formatQuantity(durationMinutes, 'minute') : 'Under a minute'],
          ['Route', survey.routeName],
          ['Observers', String(survey.observers)],
          ['Stops', formatStopCounts(summary)],
          ['Recorded', formatTotals(summary, survey.protocol)],
        ]}
      />
      {warnings.map((message) => (
        <Banner key={message} tone="warning" message={message} />
      ))}
      {survey.correctedAt && <Banner message="The project team has corrected this checklist." />}
    </>
  );
}
