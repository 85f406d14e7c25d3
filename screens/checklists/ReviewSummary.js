import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { FactList } from '../../components/Card.js';
import { formatQuantity, formatSurveyStart } from '../../models/labels.js';
import { exceedsExpectedCount, getSurveyDurationMinutes, summarizeStops } from '../../models/surveyTotals.js';
import { formatStopCounts, formatTotals } from './summaryLabels.js';

const formatHighTotal = ({ species, individualCount }) =>
  `${individualCount} ${species.commonName} (usually up to ${species.maxExpectedCount})`;

export function ReviewSummary({ survey, stops, speciesTotals }) {
  const summary = summarizeStops(stops);
  const durationMinutes = getSurveyDurationMinutes(stops, survey.protocol);
  const highTotals = speciesTotals.filter(exceedsExpectedCount);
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
      {highTotals.length > 0 && (
        <Banner
          tone="warning"
          message={`High count: ${highTotals.map(formatHighTotal).join('; ')}. If it's right, a comment helps.`}
        />
      )}
      {survey.correctedAt && <Banner message="The project team has corrected this checklist." />}
    </>
  );
}
