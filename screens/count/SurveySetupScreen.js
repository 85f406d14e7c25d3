import { useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { AppText, Caption } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { DISCARD_QUESTION } from '../../components/forms/FormSheet.js';
import { getFormValues, ProjectFields } from '../../components/forms/ProjectFields.js';
import { Select } from '../../components/forms/Select.js';
import { StartFields } from '../../components/forms/StartFields.js';
import { SubmitButton } from '../../components/forms/SubmitButton.js';
import { useValidatedForm } from '../../components/forms/useValidatedForm.js';
import { RadioRow } from '../../components/ListRow.js';
import { useSpeciesIndex } from '../../components/observations/SpeciesResults.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { useLeaveGuard } from '../../components/useLeaveGuard.js';
import { useSensor } from '../../components/useSensor.js';
import { getWeatherFields } from '../../models/fieldDefinitions.js';
import { createSetupFormSchema, dateInputSchema, getLocalStart } from '../../models/formSchemas.js';
import { formatDistanceAndBearing, formatQuantity } from '../../models/labels.js';
import { getDateWarning } from '../../models/reviewWarnings.js';
import { getActiveStations } from '../../models/stations.js';
import { findStationAtFix } from '../../models/stopPosition.js';
import { useLastSetup } from '../../stores/projectHooks.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { withDownload } from '../projects/withDownload.js';

function DateWarning({ form, project }) {
  const { clock } = useStores().device;
  const { data: date } = dateInputSchema.safeParse(useWatch({ control: form.control, name: 'date' }));
  const message = date && getDateWarning(date, getLocalStart(clock.now()).date, project);
  return message && <Banner tone="warning" message={message} />;
}

function StationChoice({ station, number, ...rowProps }) {
  const directions = useStoreState('location', ({ fix }) => fix && formatDistanceAndBearing(fix, station));
  return <RadioRow title={`${number}. ${station.name}`} subtitle={directions} {...rowProps} />;
}

function getSelectedRouteId(project, routes, lastSetup) {
  if (lastSetup.routeId === null || routes.some(({ id }) => id === lastSetup.routeId)) {
    return lastSetup.routeId;
  }
  return project.multiStop ? (routes[0]?.id ?? null) : null;
}

export const SurveySetupScreen = withDownload(function SurveySetup({
  project,
  routes: allRoutes,
  speciesList,
  navigation,
}) {
  const { surveys, device } = useStores();
  const projectId = project.id;
  const routes = allRoutes.filter((route) => getActiveStations(route).length > 0);
  const [lastSetup, saveLastSetup] = useLastSetup(projectId);
  const routeId = getSelectedRouteId(project, routes, lastSetup);
  const [chosenStationId, setChosenStationId] = useState(null);
  // The id is fixed here, so that a second tap on Start cannot create a second survey.
  const [{ surveyId, ...initialStart }] = useState(() => ({
    surveyId: createUuid(),
    ...getLocalStart(device.clock.now()),
  }));
  const stations = getActiveStations(routes.find(({ id }) => id === routeId));
  const nearbyStation = useStoreState('location', ({ fix }) => findStationAtFix(stations, fix));
  const firstStationId = (stations.find(({ id }) => id === chosenStationId) ?? nearbyStation ?? stations[0])
    ?.id;
  const weatherFields = getWeatherFields(project);

  // These take time, and the count needs them from its first second.
  useSpeciesIndex(speciesList);
  useSensor('fix');
  useEffect(() => {
    surveys.loadSpeciesHistory(projectId);
  }, [surveys, projectId]);

  const form = useValidatedForm({
    schema: useMemo(() => createSetupFormSchema(project), [project]),
    defaultValues: {
      ...initialStart,
      observers: String(lastSetup.observers ?? 1),
      weather: getFormValues(weatherFields),
    },
    async onSubmit({ date, startTime, observers, weather }) {
      // Unedited values mean "now", however long the form was open.
      const typedStart = (date !== initialStart.date || startTime !== initialStart.startTime) && {
        date,
        startTime,
      };
      await surveys.startSurvey({
        id: surveyId,
        projectId,
        routeId,
        firstStationId,
        observers,
        weather,
        ...typedStart,
      });
      navigation.replace('Count', { surveyId });
      await saveLastSetup({ observers });
    },
  });

  useLeaveGuard(form.isDirty, DISCARD_QUESTION);

  const routeOptions = [
    ...routes.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No route: count where I am' },
  ];
  const header = (
    <Stack>
      <AppText variant="heading">{project.name}</AppText>
      <StartFields form={form} />
      <DateWarning form={form} project={project} />
      <ProjectFields form={form} name="weather" fields={weatherFields} />
      <Select
        label="Route"
        options={routeOptions}
        value={routeId}
        onChange={(value) => saveLastSetup({ routeId: value })}
      />
      {project.multiStop && stations.length > project.maxStops && (
        <Banner
          tone="warning"
          message={`This route has ${formatQuantity(stations.length, 'active station')}, but a survey can have up to ${formatQuantity(project.maxStops, 'stop')}. Cover the rest in another survey.`}
        />
      )}
      {stations.length > 0 && (
        <Caption>
          {project.multiStop ? 'Stops in order. Tap one to start there.' : 'Choose the station.'}
        </Caption>
      )}
    </Stack>
  );
  return (
    <Screen footer={<SubmitButton form={form} label="Start" />}>
      <PageList
        data={stations}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Button
            variant="link"
            label="Edit routes and stations"
            onPress={() => navigation.navigate('Stations', { projectId })}
          />
        }
        renderItem={({ item, index }) => (
          <StationChoice
            station={item}
            number={index + 1}
            selected={item.id === firstStationId}
            onPress={() => setChosenStationId(item.id)}
          />
        )}
      />
    </Screen>
  );
});
