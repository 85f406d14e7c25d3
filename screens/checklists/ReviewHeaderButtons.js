import { IconButton } from '../../components/Button.js';
import { StartSheet } from '../../components/forms/StartFields.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { Row } from '../../components/Stack.js';
import { isEditable } from '../../models/uploadQueue.js';
import { useStores } from '../../stores/StoresContext.js';
import { useSurvey } from '../../stores/surveyHooks.js';
import { useChecklistActions } from './useChecklistActions.js';

const EXPORT_CHOICES = {
  csv: { icon: 'grid-outline', title: 'Spreadsheet (CSV)', subtitle: 'One row per entry' },
  geojson: { icon: 'map-outline', title: 'Map data (GeoJSON)', subtitle: 'Stops and pins' },
  ebird: {
    icon: 'document-text-outline',
    title: 'eBird import file',
    subtitle: 'eBird Record Format, one checklist per stop',
  },
};

/** The header buttons of the review screen. */
export function ReviewHeaderButtons({ surveyId }) {
  const { files } = useStores();
  const survey = useSurvey(surveyId);
  const showOverlay = useOverlay();
  const { deleteChecklist } = useChecklistActions(surveyId);

  const chooseExport = () =>
    showOverlay(MenuSheet, {
      title: 'Export checklist',
      items: Object.entries(EXPORT_CHOICES).map(([formatId, choice]) => ({
        ...choice,
        onPress: () => files.exportChecklist(surveyId, formatId),
      })),
    });

  const showMenu = () =>
    showOverlay(MenuSheet, {
      title: 'Checklist',
      items: [
        {
          icon: 'calendar-outline',
          title: 'Edit date, time and observers',
          onPress: () => showOverlay(StartSheet, { survey }),
        },
        { icon: 'trash-outline', title: 'Delete checklist', color: 'danger', onPress: deleteChecklist },
      ],
    });

  return (
    <Row gap="none">
      <IconButton icon="share-outline" label="Export" color="link" onPress={chooseExport} />
      {survey && isEditable(survey) && (
        <IconButton icon="ellipsis-vertical" label="More" color="link" onPress={showMenu} />
      )}
    </Row>
  );
}
