import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { i18n } from '~/localization/i18n';
import { showToast } from '~/store/toast';
import { isServerFault } from './errors';

function offerRetry(error: unknown, retry: () => void) {
  if (!isServerFault(error)) return;
  showToast(i18n.t('common.failed'), { label: i18n.t('common.retry'), onPress: retry });
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: 30_000, retry: false },
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: (error) =>
      offerRetry(error, () =>
        queryClient.refetchQueries({ type: 'active', predicate: (q) => q.state.error !== null })
      ),
  }),
  mutationCache: new MutationCache({
    onError: (error, variables, _, mutation) => {
      if (mutation.meta?.ownRetry) return;
      offerRetry(error, () => mutation.execute(variables).catch(() => {}));
    },
  }),
});
