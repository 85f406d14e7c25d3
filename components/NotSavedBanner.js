import { useStores, useStoreState } from '../stores/StoresContext.js';
import { Banner } from './Banner.js';

function StorageFailureBanner() {
  const hasUnsavedChanges = useStoreState('storage', (state) => state.hasUnsavedChanges);
  const message = 'Not saved. Keep Pipitpoint open and free some storage space; it keeps trying.';
  return hasUnsavedChanges && <Banner tone="danger" message={message} />;
}

/** Stays on every screen of a session until each failed write has been stored. */
export function NotSavedBanner() {
  return useStores()?.storage ? <StorageFailureBanner /> : null;
}
