import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { i18n } from '~/localization/i18n';
import { reportError } from '~/services/crashReports';
import { onSessionEvent } from '~/store/sessionEvents';
import { hideToast, showToast } from '~/store/toast';
import { ApiError, isServerFault } from './errors';

function handleFailure(error: unknown, retry?: () => void) {
  if (!(error instanceof ApiError)) reportError(error);
  if (!retry || !isServerFault(error)) return;
  showToast(i18n.t('common.failed'), { label: i18n.t('common.retry'), onPress: retry });
}

/** Polled queries whose failure has been shown, so that an outage is announced once. */
const failingPolls = new Set<string>();

function retryFailedQueries() {
  failingPolls.clear();
  void queryClient.refetchQueries({ type: 'active', predicate: (q) => q.state.error !== null });
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: 30_000, retry: false },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onSuccess: (_, { queryHash }) => failingPolls.delete(queryHash),
    onError(error, { queryHash, observers }) {
      if (failingPolls.has(queryHash)) return;
      const polled = observers.some(({ options }) => options.refetchInterval);
      if (polled && isServerFault(error)) failingPolls.add(queryHash);
      handleFailure(error, retryFailedQueries);
    },
  }),
  mutationCache: new MutationCache({
    onError(error, variables, _, mutation) {
      const retry = () => void mutation.execute(variables).catch(() => {});
      handleFailure(error, mutation.meta?.ownRetry ? undefined : retry);
    },
  }),
});

const personal = (query: Query) => query.meta?.personal === true;

onSessionEvent(({ kind }) => {
  failingPolls.clear();
  // A toast's action, or a queued write, would run as the next person.
  hideToast();
  if (kind !== 'signedIn') queryClient.getMutationCache().clear();
  for (const query of queryClient.getQueryCache().findAll({ predicate: personal })) query.reset();
  // By then React has switched off the queries that need a shopper.
  setTimeout(() => {
    void queryClient.refetchQueries(
      { type: 'active', predicate: (query) => personal(query) && !query.state.data },
      { cancelRefetch: false }
    );
  });
});
