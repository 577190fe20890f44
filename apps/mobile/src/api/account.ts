import {
  deleteMe,
  endSession,
  getMe,
  patchMe,
  previewDeletion,
  signInWithGoogle,
  type ProfileChanges,
} from '@kids-store/core';
import { useMutation } from '@tanstack/react-query';
import {
  forgetSession,
  sessionTokens,
  startSession,
  updateUser,
  useSession,
} from '~/store/session';
import { call } from './client';
import { routeQuery } from './queries';
import { queryClient } from './queryClient';

export const profileQuery = routeQuery(getMe, {});

export const deletionQuery = { ...routeQuery(previewDeletion, {}), staleTime: 0, gcTime: 0 };

/** Saves the fields given, in the order of the calls. `useUser()` then has them. */
export const useSaveProfile = () =>
  useMutation({
    scope: { id: patchMe.path },
    mutationFn: (body: ProfileChanges) => call(patchMe, { body }),
    onSuccess(user) {
      // A read that left before the save would bring the old profile back.
      void queryClient.cancelQueries(profileQuery);
      queryClient.setQueryData(profileQuery.queryKey, user);
      updateUser(user);
    },
  });

export async function signIn(idToken: string): Promise<void> {
  await startSession(await call(signInWithGoogle, { body: { idToken } }));
}

/** Works offline too: the tokens are destroyed here, and the server's half then lapses unused. */
export async function signOut(): Promise<void> {
  const { user } = useSession.getState();
  const refreshToken = sessionTokens()?.refreshToken;
  if (user) await forgetSession(user.id);
  if (refreshToken) await call(endSession, { body: { refreshToken } }).catch(() => {});
}

export async function deleteMyData(): Promise<void> {
  const { id } = await call(deleteMe, {});
  await forgetSession(id);
}
