export type SessionEvent =
  /** `useSession` already holds this user. Not sent for a session restored at launch. */
  | { kind: 'signedIn'; userId: string }
  /** The server ended the session. The cart is kept for its owner. */
  | { kind: 'expired'; userId: string }
  /** The shopper signed out or deleted their data: everything of theirs leaves the phone. */
  | { kind: 'signedOut'; userId: string };

type Listener = (event: SessionEvent) => void;

const listeners = new Set<Listener>();

export function onSessionEvent(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const announce = (event: SessionEvent) => listeners.forEach((listener) => listener(event));
