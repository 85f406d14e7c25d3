import { useEffect, useState } from 'react';
import { useStoreState } from '../stores/StoresContext.js';

/** Calls the memoized `request` whenever the device is online. Returns `{data, error, isOnline, retry}`. */
export function useRequest(request) {
  const isOnline = useStoreState('network', (state) => state.isOnline);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!isOnline) return undefined;
    let isCurrent = true;
    request().then(
      (data) => isCurrent && setResult({ data }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request, isOnline, attemptNumber]);

  function retry() {
    setResult({});
    setAttemptNumber(attemptNumber + 1);
  }

  return { ...result, isOnline, retry };
}
