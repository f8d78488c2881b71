import { useEffect, useState } from 'react';
import { type AppData, loadAppData } from '../context/appData';
import type { Services } from '../device/services';

interface Launch {
  appData: AppData | null;
  error: Error | null;
  retry(): void;
}

export function useLaunch(services: Services): Launch {
  const [appData, setAppData] = useState<AppData | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const loading = loadAppData(services).catch((cause: Error) => {
      setError(cause);
      return null;
    });
    loading.then(setAppData);
    return () => {
      loading.then(loaded => loaded?.session.dispose());
    };
  }, [services, retryCount]);

  function retry(): void {
    setError(null);
    setRetryCount(retryCount + 1);
  }

  return { appData, error, retry };
}
