import { AppText, Caption } from '../../components/AppText.js';
import { Banner, StatusLabel } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { formatInteger, formatMegabytes, formatQuantity, joinLabels } from '../../models/labels.js';
import { LIMITS } from '../../models/limits.js';
import { AREA_LIMIT_MESSAGE, isAreaComplete } from '../../models/offlineAreas.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';

const STATUS_LABELS = {
  complete: { icon: 'checkmark-circle', color: 'success', label: 'Ready offline' },
  active: { icon: 'cloud-download-outline', color: 'link', label: 'Downloading…' },
  incomplete: { icon: 'pause-circle', color: 'warning', label: 'Incomplete' },
};

function AreaCard({ area }) {
  const { offlineAreas } = useStores();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();
  const isActive = useStoreState('offlineAreas', (state) => state.activeAreaIds.includes(area.id));
  const errorMessage = useStoreState('offlineAreas', (state) => state.errorByAreaId[area.id]);
  const status = (isActive && 'active') || (isAreaComplete(area) ? 'complete' : 'incomplete');
  const tiles = formatQuantity(area.tileCount, 'tile');

  const renameArea = () =>
    showOverlay(TextPromptSheet, {
      title: 'Rename area',
      initialValue: area.name,
      onSave: (name) => offlineAreas.renameArea(area.id, name),
    });

  async function deleteArea() {
    const question = {
      title: `Delete ${area.name}?`,
      message: 'The map is removed from this phone. Your counts are not affected.',
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (await confirmAction(question)) await offlineAreas.deleteArea(area.id);
  }

  return (
    <Card testID="offline-area" completed={status === 'complete'}>
      <AppText bold>{area.name}</AppText>
      <StatusLabel {...STATUS_LABELS[status]} />
      {status !== 'complete' && (
        <ProgressBar label={`Download of ${area.name}`} progress={area.savedTileCount / area.tileCount} />
      )}
      <Caption>
        {joinLabels(
          status === 'complete' ? tiles : `${formatInteger(area.savedTileCount)} of ${tiles}`,
          area.savedBytes > 0 && formatMegabytes(area.savedBytes),
        )}
      </Caption>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Row>
        {status === 'active' && (
          <Button compact label="Cancel" onPress={() => offlineAreas.cancelDownload(area.id)} />
        )}
        {status === 'incomplete' && (
          <Button compact label="Resume" onPress={() => offlineAreas.resumeArea(area.id)} />
        )}
        <Button compact label="Rename" onPress={renameArea} />
        <Button compact variant="danger" label="Delete" onPress={deleteArea} />
      </Row>
    </Card>
  );
}

export function OfflineAreasScreen({ navigation }) {
  const areas = useStoreState('offlineAreas', (state) => state.areas);
  const footer =
    areas.length >= LIMITS.offlineAreas ? (
      <Banner message={AREA_LIMIT_MESSAGE} />
    ) : (
      <Button
        variant="primary"
        label="Save a new area"
        onPress={() => navigation.navigate('NewOfflineArea')}
      />
    );
  return (
    <Screen footer={footer}>
      <PageList
        data={areas}
        renderItem={({ item }) => <AreaCard area={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="map-outline"
            title="No saved maps"
            message={`Save up to ${LIMITS.offlineAreas} areas to see the map without a signal. Elsewhere you place pins on a grid.`}
          />
        }
      />
    </Screen>
  );
}
