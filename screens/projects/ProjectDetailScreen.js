import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card, FactList, Section } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { ScrollScreen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { getBandOptions } from '../../models/distanceBands.js';
import {
  formatCountLength,
  formatDistance,
  formatQuantity,
  formatSeason,
  joinLabels,
} from '../../models/labels.js';
import { useDownload, useMembership, useRoutes } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';
import { useSurveysInProgress } from '../../stores/surveyHooks.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { DownloadButton, DownloadStatus } from './DownloadStatus.js';
import { ResumeBanners } from './ResumeBanners.js';
import { RouteMapRow } from './RouteMapRow.js';

const getProtocolFacts = (project) => [
  ['Season', formatSeason(project)],
  ['Count duration', formatCountLength(project)],
  ['Periods', project.phases.map((phase) => phase.name).join(', ')],
  ['Stops', project.multiStop ? `Up to ${project.maxStops} per survey` : 'One per survey'],
  ['Count radius', formatDistance(project.radiusMeters)],
  [
    'Distance bands',
    getBandOptions(project.distanceBands)
      .map((band) => band.label.replaceAll(' ', '\u00a0'))
      .join(', '),
  ],
  ['Species list', formatQuantity(project.speciesCount, 'species', 'species')],
];

export function ProjectDetailScreen({ route, navigation }) {
  const { projects } = useStores();
  const confirmAction = useConfirmation();
  const projectId = route.params.project.id;
  const membership = useMembership(projectId);
  const download = useDownload(projectId);
  const routes = useRoutes(download);
  // The downloaded version is the one that a new survey follows.
  const project = download?.project ?? membership?.project ?? route.params.project;
  const surveyType = getSurveyType(project);
  const hasSurveyInProgress = useSurveysInProgress().some((survey) => survey.projectId === projectId);
  const hasDownload = Boolean(membership?.downloadedVersion);

  async function leaveProject() {
    const message =
      'Its species list is removed from this phone. Your checklists stay, and any that are waiting will still upload.';
    if (
      await confirmAction({
        title: `Leave ${project.name}?`,
        message,
        confirmLabel: 'Leave',
        destructive: true,
      })
    ) {
      navigation.goBack();
      await projects.leaveProject(projectId);
    }
  }

  async function startSurvey() {
    const question = {
      title: 'A survey is already in progress',
      message: 'It stays as it is, and you can resume it from Projects.',
      confirmLabel: 'Start another',
    };
    if (!hasSurveyInProgress || (await confirmAction(question))) {
      navigation.navigate('SurveySetup', { projectId, surveyType: project.surveyType });
    }
  }

  const footer = hasDownload ? (
    <Button variant="primary" label="Start survey" onPress={startSurvey} />
  ) : (
    <DownloadButton project={project} variant="primary" />
  );
  return (
    <ScrollScreen footer={footer}>
      <ResumeBanners projectId={projectId} />
      <Stack gap="xs">
        <AppText variant="title">{project.name}</AppText>
        <AppText color="mutedText">{joinLabels(surveyType.label, project.region)}</AppText>
      </Stack>
      <AppText>{project.description || surveyType.summary}</AppText>
      <Card>
        <FactList facts={getProtocolFacts(project)} />
      </Card>
      <Section title="On this phone">
        <Card>
          <DownloadStatus projectId={projectId} />
          <FactList
            facts={[['Last downloaded', hasDownload ? `Version ${membership.downloadedVersion}` : 'Never']]}
          />
          {hasDownload && <DownloadButton project={project} />}
        </Card>
        {download && (
          <>
            <ListRow
              icon="flag-outline"
              title="Stations"
              subtitle={`${formatQuantity(routes.flatMap(({ stations }) => stations).length, 'station')} on ${formatQuantity(routes.length, 'route')}`}
              chevron
              onPress={() => navigation.navigate('Stations', { projectId })}
            />
            <RouteMapRow project={project} routes={routes} />
          </>
        )}
      </Section>
      {membership && <Button variant="danger" label="Leave project" onPress={leaveProject} />}
    </ScrollScreen>
  );
}
