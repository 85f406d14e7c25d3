import { TextPromptSheet } from '../../components/forms/TextPromptSheet.js';
import { Dialog } from '../../components/overlays/Dialog.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { showToast } from '../../components/toasts.js';
import { formatQuantity } from '../../models/labels.js';
import { hasUnsyncedData } from '../../stores/createAccountStore.js';
import { useStores } from '../../stores/StoresContext.js';
import { PasswordSheet } from '../account/PasswordSheet.js';

const UNSYNCED_NOUNS = {
  checklistCount: 'checklist',
  stationEditCount: 'station change',
  corruptRecordCount: 'unreadable record',
};

const formatUnsyncedCounts = (counts) =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => formatQuantity(count, UNSYNCED_NOUNS[name]))
    .join(', ');

export function useAccountActions(user) {
  const { account, files } = useStores();
  const showOverlay = useOverlay();
  const exportAction = { icon: 'share-outline', label: 'Export all my data', onPress: files.exportAllData };

  return {
    editName: () =>
      showOverlay(TextPromptSheet, {
        title: 'Your name',
        initialValue: user.displayName,
        onSave: (displayName) => account.updateProfile({ displayName }),
      }),

    async signOut() {
      const counts = await account.getUnsyncedCounts();
      const discardUnsyncedData = hasUnsyncedData(counts);
      const question = discardUnsyncedData
        ? {
            title: "Some data hasn't been uploaded",
            message: `Only on this phone: ${formatUnsyncedCounts(counts)}. Signing out now deletes that for good. Submit and upload first, or export a copy.`,
            actions: [exportAction, { label: 'Discard and sign out', variant: 'danger', value: true }],
          }
        : {
            title: 'Sign out?',
            message:
              'Everything is uploaded. Downloaded projects and maps are removed from this phone; your checklists come back when you sign in.',
            actions: [{ label: 'Sign out', variant: 'primary', value: true }, exportAction],
          };
      if (await showOverlay(Dialog, { ...question, cancelLabel: 'Stay signed in' })) {
        await account.signOut({ discardUnsyncedData });
      }
    },

    deleteAccount: () =>
      showOverlay(PasswordSheet, {
        title: 'Delete your account?',
        email: user.email,
        message:
          "This deletes your profile, project memberships, routes, stations, the link to your checklist account and all your checklists, on this phone and on the server. Projects lose those counts. It can't be undone.",
        extraAction: exportAction,
        submitLabel: 'Delete my account',
        submitVariant: 'danger',
        onSubmit: (password) =>
          account.deleteAccount(password).then(() => showToast('Your account has been deleted.')),
      }),
  };
}
