import { useConfirmation } from '../../components/overlays/Dialog.js';
import { MenuSheet } from '../../components/overlays/MenuSheet.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { formatQuantity, formatStopName, formatStopPosition } from '../../models/labels.js';
import { canSkipStop, isOpen } from '../../models/stopLifecycle.js';
import { isCounted } from '../../models/surveyTotals.js';
import { useStores } from '../../stores/StoresContext.js';
import { DisplaySheet } from '../settings/DisplaySettings.js';
import { useCount } from './CountContext.js';
import { useEntryActions } from './useEntryActions.js';
import { usePositionActions } from './usePositionActions.js';
import { useRouteActions } from './useRouteActions.js';

/** Returns a function that shows the count's less frequent actions. */
export function useCountMenu() {
  const { surveys } = useStores();
  const { protocol, stopRef, route } = useCount();
  const showOverlay = useOverlay();
  const confirmAction = useConfirmation();
  const { showEntries } = useEntryActions();
  const { choosePosition } = usePositionActions();
  const { chooseStation, skipStop, showReview, finishSurvey } = useRouteActions();

  async function restartCount() {
    const entryCount = surveys.getStop(stopRef).observations.length;
    const question = {
      title: 'Restart this count?',
      message: `The timer resets and the ${formatQuantity(entryCount, 'entry', 'entries')} at this stop will be deleted.`,
      confirmLabel: 'Restart',
      destructive: true,
    };
    if (entryCount === 0 || (await confirmAction(question))) await surveys.restartCount(stopRef);
  }

  return function showMenu() {
    const stop = surveys.getStop(stopRef);
    const previousStop = surveys.getStops(stop.surveyId).findLast(({ order }) => order < stop.order);
    return showOverlay(MenuSheet, {
      title: formatStopName(stop),
      items: [
        {
          icon: 'list-outline',
          title: 'Entries at this stop',
          value: stop.observations.length,
          onPress: showEntries,
        },
        !stop.skipped && {
          icon: 'locate-outline',
          title: 'Stop position',
          subtitle: formatStopPosition(stop),
          onPress: choosePosition,
        },
        route && { icon: 'flag-outline', title: 'Choose station', onPress: chooseStation },
        protocol.multiStop &&
          canSkipStop(stop) && {
            icon: 'play-skip-forward-outline',
            title: 'Skip this station',
            onPress: skipStop,
          },
        stop.startedAt === null &&
          previousStop && {
            icon: 'arrow-undo-outline',
            title: `Reopen ${formatStopName(previousStop)}`,
            onPress: () => surveys.reopenStop(previousStop),
          },
        isOpen(stop) &&
          isCounted(stop) && { icon: 'refresh-outline', title: 'Restart count', onPress: restartCount },
        { icon: 'contrast-outline', title: 'Theme and display', onPress: () => showOverlay(DisplaySheet) },
        {
          icon: 'reader-outline',
          title: 'Review checklist',
          subtitle: 'See or correct any stop',
          onPress: showReview,
        },
        { icon: 'checkmark-done-outline', title: 'Finish survey', onPress: finishSurvey },
      ],
    });
  };
}
