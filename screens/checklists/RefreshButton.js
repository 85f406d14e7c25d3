import { useStores } from '../../stores/StoresContext.js';
import { Button } from '../../components/Button.js';

/** Uploads what is waiting and reads the account back from the server. */
export function RefreshButton() {
  const { sync } = useStores();
  return <Button variant="link" icon="refresh" label="Refresh" onPress={sync.refreshAccount} />;
}
