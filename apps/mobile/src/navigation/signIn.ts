import { useSession } from '~/store/session';
import { push } from './navigator';

let afterSignIn: (() => void) | undefined;

/** Does `action` now, or for a guest once they have signed in and come back. */
export function withSignIn(action?: () => void): void {
  if (useSession.getState().user) return action?.();
  afterSignIn = action;
  push('SignIn');
}

export function takeActionAfterSignIn() {
  const action = afterSignIn;
  afterSignIn = undefined;
  return action;
}
