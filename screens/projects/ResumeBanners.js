import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner.js';
import { formatSurveyStart, joinLabels } from '../../models/labels.js';
import { useSurveysInProgress } from '../../stores/surveyHooks.js';

export function ResumeBanners({ projectId }) {
  const navigation = useNavigation();
  return useSurveysInProgress()
    .filter((survey) => !projectId || survey.projectId === projectId)
    .map((survey) => (
      <Banner
        key={survey.id}
        icon="timer-outline"
        message={`Survey in progress: ${joinLabels(survey.routeName ?? survey.protocol.name, formatSurveyStart(survey))}`}
        actions={[{ label: 'Resume', onPress: () => navigation.navigate('Count', { surveyId: survey.id }) }]}
      />
    ));
}
