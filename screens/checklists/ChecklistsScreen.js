import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { Banner } from '../../components/Banner.js';
import { Card, CardHeader } from '../../components/Card.js';
import { EmptyState, LoadingState } from '../../components/EmptyState.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { formatQuantity, formatSurveyStart, joinLabels } from '../../models/labels.js';
import { summarizeStops } from '../../models/surveyTotals.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useSurveyList } from '../../stores/surveyHooks.js';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner.js';
import { ChecklistStatus } from './ChecklistStatus.js';
import { formatStopCounts, formatTotals } from './summaryLabels.js';

const ChecklistCard = memo(function ChecklistCard({ survey }) {
  const navigation = useNavigation();
  const stops = useStoreState('surveys', (state) => state.stopsBySurveyId[survey.id]);
  const summary = survey.summary ?? summarizeStops(stops);
  return (
    <Card testID="checklist" completed={survey.status === 'synced'}>
      <CardHeader
        title={survey.protocol.name}
        lines={[
          joinLabels(formatSurveyStart(survey), survey.routeName),
          joinLabels(formatStopCounts(summary), formatTotals(summary, survey.protocol)),
        ]}
        onPress={() =>
          navigation.navigate(survey.status === 'in_progress' ? 'Count' : 'Review', { surveyId: survey.id })
        }
      />
      <ChecklistStatus survey={survey} />
    </Card>
  );
});

const renderChecklist = ({ item }) => <ChecklistCard survey={item} />;

export function ChecklistsScreen({ navigation }) {
  const { surveys, files } = useStores();
  const surveyList = useSurveyList();
  const isLoaded = useStoreState('surveys', (state) => state.isLoaded);
  const isOnline = useStoreState('network', (state) => state.isOnline);
  const isRestoring = useStoreState('sync', (state) => state.isRestoring);
  const corruptCount = useStoreState('storage', (state) => state.corruptKeys.length);
  useFocusEffect(
    useCallback(() => {
      surveys.pollExternalStatus();
    }, [surveys]),
  );

  const header = (
    <Stack gap="sm">
      <SessionExpiredBanner />
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="You're offline. Your checklists are safe on this phone."
        />
      )}
      {corruptCount > 0 && (
        <Banner
          tone="danger"
          message={`${formatQuantity(corruptCount, 'saved record')} can't be read. Nothing was deleted: export your data and send it to your project coordinator.`}
          actions={[{ label: 'Export all my data', onPress: files.exportAllData }]}
        />
      )}
    </Stack>
  );
  const emptyState = (
    <EmptyState
      icon="reader-outline"
      title="No surveys yet."
      message="Open a project and start a survey."
      action={{ label: 'Go to projects', onPress: () => navigation.navigate('Projects') }}
    />
  );
  return (
    <Screen>
      <PageList
        data={surveyList}
        renderItem={renderChecklist}
        ListHeaderComponent={header}
        ListEmptyComponent={isLoaded && !isRestoring ? emptyState : <LoadingState />}
      />
    </Screen>
  );
}
