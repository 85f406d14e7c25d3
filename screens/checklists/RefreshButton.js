import { Button } from '../../components/Button.js';
import { useStores } from '../../stores/StoresContext.js';

/** Uploads what is waiting and reads the account back from the server. */
export function RefreshButton() {
  const { sync } = useStores();
  return <Button variant="link" icon="refresh" label="Refresh" onPress={sync.refreshAccount} />;
}
