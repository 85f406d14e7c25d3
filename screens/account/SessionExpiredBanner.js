import { Banner } from '../../components/Banner.js';
import { useOverlay } from '../../components/overlays/OverlayProvider.js';
import { selectIsSessionExpired } from '../../stores/createAccountStore.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { PasswordSheet } from './PasswordSheet.js';

export function SessionExpiredBanner() {
  const { account } = useStores();
  const showOverlay = useOverlay();
  const isExpired = useStoreState('account', selectIsSessionExpired);

  function requestPassword() {
    const { email } = account.getState().user;
    return showOverlay(PasswordSheet, {
      title: 'Sign in again',
      email,
      message: 'Your session has expired. Everything you recorded is still on this phone.',
      submitLabel: 'Sign in',
      onSubmit: (password) => account.signIn({ email, password }),
    });
  }

  return (
    isExpired && (
      <Banner
        tone="warning"
        message="Sign in again to upload."
        actions={[{ label: 'Sign in', onPress: requestPassword }]}
      />
    )
  );
}
