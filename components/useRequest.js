import useSWR from 'swr';
import { useStoreState } from '../stores/StoresContext.js';

const SWR_OPTIONS = { revalidateOnFocus: false, shouldRetryOnError: false, dedupingInterval: 0 };

/** Fetches server data under `key` while the device is online, and again after a new sign-in. */
export function useRequest(key, sendRequest) {
  const isOnline = useStoreState('network', (state) => state.isOnline);
  const authUserId = useStoreState('account', (state) => state.authUserId);
  const { data, error, isValidating, mutate } = useSWR(
    isOnline ? [key, authUserId] : null,
    () => sendRequest(),
    SWR_OPTIONS,
  );
  return { data, error: isValidating ? undefined : error, isOnline, retryRequest: () => mutate() };
}
