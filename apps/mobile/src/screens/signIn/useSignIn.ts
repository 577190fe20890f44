import { useMutation, useQuery } from '@tanstack/react-query';
import { signIn } from '~/api/account';
import { isOffline, isServerFault } from '~/api/errors';
import { queryClient } from '~/api/queryClient';
import { shopInfoQuery } from '~/api/shop';
import { googleSignIn } from '~/services/googleSignIn';

/** The demo's server takes any token for its one shopper. */
const DEMO_TOKEN = 'demo';

async function signInWithGoogle() {
  const shop = await queryClient.ensureQueryData(shopInfoQuery);
  if (shop.signIn === 'standIn') return signIn(DEMO_TOKEN);
  const clientId = googleSignIn.clientId(shop);
  if (!clientId) return 'notSetUp';
  const idToken = await googleSignIn.askForIdToken(clientId);
  if (idToken) await signIn(idToken);
}

function problemOf(error: unknown) {
  if (isOffline(error)) return 'offline';
  return isServerFault(error) ? 'unavailable' : 'refused';
}

export function useSignIn() {
  // Loaded ahead of the tap, because a browser blocks a pop-up that opens after a wait.
  const shop = useQuery(shopInfoQuery).data;
  const { mutate, isPending, error, data } = useMutation({ mutationFn: signInWithGoogle });
  return {
    demo: shop?.signIn === 'standIn',
    start: () => mutate(),
    busy: isPending,
    problem: error ? problemOf(error) : data || undefined,
  } as const;
}
