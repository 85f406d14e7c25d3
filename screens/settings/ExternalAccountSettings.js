import { AppText, Caption } from '../../components/AppText.js';
import { Banner, StatusLabel } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { CheckboxRow } from '../../components/ListRow.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { useRequest } from '../../components/useRequest.js';
import { getErrorMessage } from '../../services/errorMessages.js';
import { useStores } from '../../stores/StoresContext.js';

function LinkedAccount({ user, providerName = 'your checklist service' }) {
  const { account, externalLink } = useStores();
  const confirmAction = useConfirmation();

  async function unlinkAccount() {
    const message = `New checklists won't be sent to ${providerName}. Those already sent stay there.`;
    if (
      await confirmAction({
        title: 'Unlink this account?',
        message,
        confirmLabel: 'Unlink',
        destructive: true,
      })
    ) {
      await externalLink.unlinkAccount();
    }
  }

  return (
    <>
      <StatusLabel
        icon="link"
        color="success"
        label={`Linked to ${providerName} as ${user.externalUsername}`}
      />
      <CheckboxRow
        title="Auto-sync"
        subtitle="Send each checklist once it has uploaded. Pins are never sent."
        checked={user.autoSyncExternal}
        onChange={(autoSyncExternal) => account.updateProfile({ autoSyncExternal })}
      />
      <Button variant="danger" label="Unlink account" onPress={unlinkAccount} />
    </>
  );
}

function UnlinkedAccount({ user, request: { data: provider, error, isOnline, retryRequest } }) {
  const { externalLink } = useStores();
  if (!isOnline) return <Caption>Connect to link your checklist account.</Caption>;
  if (error) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage(error)}
        actions={[{ label: 'Try again', onPress: retryRequest }]}
      />
    );
  }
  if (!provider) return <Caption>Checking…</Caption>;
  if (!provider.available) {
    return (
      <Caption>
        Linking is unavailable: no checklist service is set up for this app. You can still export any
        checklist as an eBird import file.
      </Caption>
    );
  }
  return (
    <>
      {user.externalRelinkRequired && (
        <Banner
          tone="warning"
          message={`${provider.name} no longer accepts the link. Link your account again.`}
        />
      )}
      <AppText>Send your checklists to {provider.name} automatically.</AppText>
      <Button icon="link" label="Link account" onPress={externalLink.linkAccount} />
    </>
  );
}

export function ExternalAccountSettings({ user }) {
  const { externalLink } = useStores();
  const isLinked = user.externalLinked;
  const request = useRequest(['provider', isLinked], () => externalLink.loadProvider({ isLinked }));
  return (
    <Card>
      {isLinked ? (
        <LinkedAccount user={user} providerName={request.data?.name ?? undefined} />
      ) : (
        <UnlinkedAccount user={user} request={request} />
      )}
    </Card>
  );
}
