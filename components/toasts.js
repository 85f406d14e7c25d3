import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../services/errorMessages.js';

export const showToast = (message, type = 'success') => Toast.show({ type, text1: message });

/** Runs `action` and shows its error, if any, as a toast. */
export async function reportErrors(action) {
  try {
    await action();
  } catch (error) {
    showToast(getErrorMessage(error), 'error');
  }
}
