import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from './overlays/Dialog.js';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive`, asks `question`, if there is one, before the user goes back from the screen. */
export function useLeaveGuard(isActive, question) {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  usePreventRemove(isActive, async ({ data: { action } }) => {
    if (!question || !BACK_ACTION_TYPES.includes(action.type) || (await confirmAction(question))) {
      navigation.dispatch(action);
    }
  });
}
