import { Section } from '../../components/Card.js';
import { ListRow } from '../../components/ListRow.js';
import { ScrollScreen } from '../../components/Screen.js';
import { LIMITS } from '../../models/limits.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner.js';
import { DisplaySettings } from './DisplaySettings.js';
import { ExternalAccountSettings } from './ExternalAccountSettings.js';
import { useAccountActions } from './useAccountActions.js';

export function SettingsScreen({ navigation }) {
  const { files } = useStores();
  const user = useStoreState('account', (state) => state.user);
  const areaCount = useStoreState('offlineAreas', (state) => state.areas.length);
  const { editName, signOut, deleteAccount } = useAccountActions(user);
  return (
    <ScrollScreen>
      <SessionExpiredBanner />
      <ListRow
        icon="person-circle-outline"
        title={user.displayName}
        subtitle={user.email}
        chevron
        onPress={editName}
      />
      <Section title="Checklist account">
        <ExternalAccountSettings user={user} />
      </Section>
      <Section title="Display">
        <DisplaySettings />
      </Section>
      <Section title="Your data">
        <ListRow
          icon="map-outline"
          title="Offline maps"
          subtitle={`${areaCount} of ${LIMITS.offlineAreas} areas saved`}
          chevron
          onPress={() => navigation.navigate('OfflineAreas')}
        />
        <ListRow
          icon="share-outline"
          title="Export all my data"
          subtitle="Every checklist and station, in one ZIP file"
          onPress={files.exportAllData}
        />
        <ListRow icon="log-out-outline" title="Sign out" onPress={signOut} />
        <ListRow icon="trash-outline" title="Delete account" color="danger" onPress={deleteAccount} />
      </Section>
    </ScrollScreen>
  );
}
