import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Select } from '../../components/forms/Select.js';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { SurveyMap } from '../../components/map/SurveyMap.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { Screen, ScrollScreen } from '../../components/Screen.js';
import { useSensor } from '../../components/useSensor.js';
import { formatAreaEstimate, listAreaTiles } from '../../models/offlineAreas.js';
import { useDownload, useJoinedProjects, useNearbyPositions, useRoutes } from '../../stores/projectHooks.js';
import { useStores } from '../../stores/StoresContext.js';

const INITIAL_RADIUS_M = 600;

function AreaChooser({ projects, navigation }) {
  const { offlineAreas } = useStores();
  const showOverlay = useOverlay();
  const [project, setProject] = useState(projects[0]);
  const [bounds, setBounds] = useState(null);
  const { tileSource } = project;
  const positions = useNearbyPositions(useRoutes(useDownload(project.id)));
  const focus = useMemo(() => ({ positions, radiusM: INITIAL_RADIUS_M }), [positions]);
  const settledBounds = useDeferredValue(bounds);
  const tiles = useMemo(
    () => (settledBounds ? listAreaTiles({ boundsList: [settledBounds], tileSource }) : []),
    [settledBounds, tileSource],
  );
  useSensor('fix');

  const saveArea = () =>
    showOverlay(TextPromptSheet, {
      title: 'Name this area',
      initialValue: `Area ${offlineAreas.getState().areas.length + 1}`,
      submitLabel: 'Download',
      async onSave(name) {
        await offlineAreas.addArea({ name, tileSource, boundsList: [bounds] });
        navigation.goBack();
      },
    });

  const footer = (
    <>
      {projects.length > 1 && (
        <Select
          label="Map of"
          options={projects.map((value) => ({ value, label: value.name }))}
          value={project}
          onChange={setProject}
        />
      )}
      <AppText role="status" color={tiles ? 'text' : 'danger'}>
        {formatAreaEstimate(tiles)}
      </AppText>
      <Button variant="primary" label="Save this area" disabled={!tiles?.length} onPress={saveArea} />
    </>
  );
  return (
    <Screen footer={footer}>
      <SurveyMap
        focus={focus}
        tileSource={tileSource}
        label="Move and zoom to the area you need"
        onBoundsChange={setBounds}
        style={styles.map}
      />
    </Screen>
  );
}

export function NewOfflineAreaScreen({ navigation }) {
  const projects = useJoinedProjects().filter((project) => project.tileSource);
  if (projects.length > 0) return <AreaChooser projects={projects} navigation={navigation} />;
  return (
    <ScrollScreen>
      <EmptyState
        icon="map-outline"
        title="No map to save"
        message="Maps come with projects, and none of your projects offers one. Without a map you place pins on a grid."
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
