import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Select } from '../../components/forms/Select.js';
import { ListRow } from '../../components/ListRow.js';
import { SurveyMap } from '../../components/map/SurveyMap.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { useSensor } from '../../components/useSensor.js';
import { formatCoordinates, joinLabels } from '../../models/labels.js';
import { useLastSetup, useNearbyPositions } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';
import { withDownload } from '../projects/withDownload.js';
import { useStationActions } from './useStationActions.js';

const NO_STATIONS = [];
const MAP_MARGIN_M = 150;

function StationRow({ station, index, isLast, isEditing, actions }) {
  const { stations } = useStores();
  const { name } = station;
  const moveBy = (offset) => () => stations.reorderStation(station.projectId, station.id, index + offset);
  return (
    <ListRow
      testID="station"
      title={`${index + 1}. ${name}`}
      subtitle={joinLabels(
        !station.active && 'Inactive',
        station.usedInSubmitted && 'Surveyed',
        !isEditing && formatCoordinates(station),
      )}
      completed={station.active && station.usedInSubmitted && !isEditing}
      color={station.active ? undefined : 'mutedText'}
      chevron={!isEditing}
      onPress={() => actions.showStationMenu(station)}
    >
      {isEditing && (
        <>
          <IconButton icon="arrow-up" label={`Move ${name} up`} disabled={index === 0} onPress={moveBy(-1)} />
          <IconButton icon="arrow-down" label={`Move ${name} down`} disabled={isLast} onPress={moveBy(1)} />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Delete ${name}`}
            onPress={() => actions.deleteStation(station)}
          />
        </>
      )}
    </ListRow>
  );
}

export const StationsScreen = withDownload(function Stations({ project, routes, navigation }) {
  const [lastSetup, saveLastSetup] = useLastSetup(project.id);
  const [isEditing, setIsEditing] = useState(false);
  const [movingStation, setMovingStation] = useState(null);
  const route = routes.find(({ id }) => id === lastSetup.routeId) ?? routes[0];
  const routeId = route?.id;
  const stations = route?.stations ?? NO_STATIONS;
  const selectRoute = (selectedId) => saveLastSetup({ routeId: selectedId });
  const actions = useStationActions({
    projectId: project.id,
    route,
    selectRoute,
    startMoving: setMovingStation,
  });
  const nearbyPositions = useNearbyPositions(routes);
  useSensor('fix');

  const pins = useMemo(
    () =>
      stations.map((station, index) => ({ ...station, label: String(index + 1), dimmed: !station.active })),
    [stations],
  );
  const focus = useMemo(
    () => ({
      key: routeId,
      positions: stations.length > 0 ? stations : nearbyPositions,
      radiusM: MAP_MARGIN_M,
    }),
    [routeId, stations, nearbyPositions],
  );

  useLayoutEffect(() => {
    const label = isEditing ? 'Done' : 'Edit';
    navigation.setOptions({
      headerRight: () => <Button variant="link" label={label} onPress={() => setIsEditing(!isEditing)} />,
    });
  }, [navigation, isEditing]);

  function handleMapPress(position) {
    setMovingStation(null);
    return movingStation ? actions.updateStation(movingStation, position) : actions.addStation(position);
  }

  const header = (
    <Stack gap="xs">
      {route && (
        <Select
          label="Route"
          options={routes.map(({ id, name }) => ({ value: id, label: name }))}
          value={routeId}
          onChange={selectRoute}
        />
      )}
      <Row wrap>
        <Button variant="link" icon="add" label="New route" onPress={() => actions.editRoute()} />
        {route && (
          <Button
            variant="link"
            icon="create-outline"
            label="Rename"
            aria-label="Rename route"
            onPress={() => actions.editRoute(route)}
          />
        )}
      </Row>
    </Stack>
  );
  const footer = movingStation ? (
    <Button label="Cancel moving" onPress={() => setMovingStation(null)} />
  ) : (
    <Button variant="primary" label="Add station" onPress={actions.showAddMenu} />
  );
  return (
    <Screen footer={footer}>
      <SurveyMap
        focus={focus}
        pins={pins}
        selectedPinId={movingStation?.id}
        tileSource={project.tileSource}
        label={
          movingStation ? `Tap the new position of ${movingStation.name}` : 'Tap the map to add a station'
        }
        onPress={handleMapPress}
        onPinPress={(stationId) => actions.showStationMenu(stations.find(({ id }) => id === stationId))}
        style={styles.map}
      />
      <PageList
        data={stations}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="flag-outline"
            title="No stations yet"
            message="Tap the map, use your position or import a file."
          />
        }
        renderItem={({ item, index }) => (
          <StationRow
            station={item}
            index={index}
            isLast={index === stations.length - 1}
            isEditing={isEditing}
            actions={actions}
          />
        )}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ map: { height: '32%' } });
