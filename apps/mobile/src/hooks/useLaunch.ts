import { useEffect, useState } from 'react';
import { watchConnection } from '~/api/connection';
import { reportError } from '~/services/crashReports';
import '~/store/language';
import { loadPersistedStores } from '~/store/persisted';
import { restoreSession } from '~/store/session';

/** True once what the phone keeps has been read. It never waits for the network. */
export function useLaunch(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void loadPersistedStores()
      .then(restoreSession)
      .catch(reportError)
      .finally(() => setReady(true));
    return watchConnection();
  }, []);
  return ready;
}
