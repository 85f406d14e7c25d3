import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Select } from '../../components/forms/Select.js';
import { ListRow } from '../../components/ListRow.js';
import { SurveyMap } from '../../components/map/SurveyMap.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { showToast } from '../../components/toasts.js';
import { formatCoordinates, formatQuantity, joinLabels } from '../../models/labels.js';
import { LIMITS } from '../../models/limits.js';
import { planStationImport } from '../../models/stations.js';
import { useLastSetup } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';
import { withDownload } from '../projects/withDownload.js';

const getRouteNameFromFile = (fileName) =>
  fileName
    .replace(/\.[^.]*$/, '')
    .replace(/_/g, ' ')
    .slice(0, LIMITS.nameLength)
    .trim() || 'Imported route';

function ImportProblems({ file, navigation }) {
  const { files } = useStores();

  async function chooseFile() {
    const pickedFile = await files.pickStationFile();
    if (pickedFile) navigation.setParams({ file: pickedFile });
  }

  const rowNoun = /\.(gpx|kml)$/i.test(file.fileName) ? 'Point' : 'Row';
  const message = `Nothing was imported. ${file.fileName} has ${formatQuantity(file.problems.length, 'problem')} to fix.`;
  return (
    <Screen footer={<Button variant="primary" label="Choose another file" onPress={chooseFile} />}>
      <PageList
        data={file.problems}
        ListHeaderComponent={<Banner tone="danger" message={message} />}
        renderItem={({ item }) => (
          <ListRow title={item.row === null ? item.message : `${rowNoun} ${item.row}: ${item.message}`} />
        )}
      />
    </Screen>
  );
}

function ImportPreview({ file, project, routes, navigation }) {
  const { stations } = useStores();
  const [, saveLastSetup] = useLastSetup(project.id);
  const fileRouteName = getRouteNameFromFile(file.fileName);
  const [defaultRouteName, setDefaultRouteName] = useState(fileRouteName);
  const [onlyRouteName, setOnlyRouteName] = useState(null);

  const { selectedStations, plans, pins, focus } = useMemo(() => {
    const selection = file.stations.filter(
      ({ routeName }) => onlyRouteName === null || routeName === onlyRouteName,
    );
    const routePlans = planStationImport(routes, selection, defaultRouteName);
    const newPins = routePlans.flatMap((plan) =>
      plan.stations.map((station, index) => ({
        ...station,
        id: `${plan.name}/${index}`,
        label: String(index + 1),
        routeName: plan.name,
      })),
    );
    return {
      selectedStations: selection,
      plans: routePlans,
      pins: newPins,
      focus: { key: onlyRouteName, positions: selection, radiusM: 150 },
    };
  }, [file, routes, defaultRouteName, onlyRouteName]);

  async function importStations() {
    const [routeId] = await stations.importStations(project.id, selectedStations, defaultRouteName);
    await saveLastSetup({ routeId });
    showToast(`Imported ${formatQuantity(pins.length, 'station')}.`);
    navigation.goBack();
  }

  const toOption = (name) => ({ value: name, label: name });
  const namesInFile = [...new Set(file.stations.map(({ routeName }) => routeName))];
  const duplicateCount = selectedStations.length - pins.length;
  const header = (
    <Stack>
      <AppText variant="heading">{`${formatQuantity(selectedStations.length, 'station')} on ${formatQuantity(plans.length, 'route')}`}</AppText>
      <SurveyMap
        focus={focus}
        pins={pins}
        tileSource={project.tileSource}
        label={file.fileName}
        style={styles.map}
      />
      {namesInFile.length > 1 && (
        <Select
          label="Routes to import"
          options={[
            { value: null, label: 'All routes in the file' },
            ...namesInFile.filter(Boolean).map(toOption),
          ]}
          value={onlyRouteName}
          onChange={setOnlyRouteName}
        />
      )}
      {namesInFile.includes(null) && (
        <Select
          label="Add to route"
          options={[...new Set([fileRouteName, ...routes.map(({ name }) => name)])].map(toOption)}
          value={defaultRouteName}
          onChange={setDefaultRouteName}
        />
      )}
      {duplicateCount > 0 && (
        <Banner
          message={`Already on the route, so left out: ${formatQuantity(duplicateCount, 'station')}.`}
        />
      )}
    </Stack>
  );
  return (
    <Screen
      footer={
        <Button
          variant="primary"
          label={`Import ${formatQuantity(pins.length, 'station')}`}
          disabled={pins.length === 0}
          onPress={importStations}
        />
      }
    >
      <PageList
        data={pins}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <ListRow
            title={`${item.label}. ${item.name}`}
            subtitle={joinLabels(item.routeName, formatCoordinates(item))}
          />
        )}
      />
    </Screen>
  );
}

export const StationImportScreen = withDownload(function StationImport({ route, ...props }) {
  const { file } = route.params;
  return file.problems.length > 0 ? (
    <ImportProblems file={file} {...props} />
  ) : (
    <ImportPreview file={file} {...props} />
  );
});

const styles = StyleSheet.create({ map: { height: 220 } });
