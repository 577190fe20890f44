import type { Session, ShopInfo } from '@kids-store/core';

// What a phone's module and its web twin both provide.

export type Tokens = Omit<Session, 'user'> & { userId: string };

export interface TokenStorage {
  load(): Promise<void>;
  read(): Tokens | null;
  /** `read` sees the change at once. */
  write(tokens: Tokens | null): Promise<void>;
  /** Runs `task` while no other copy of the app that shares these tokens runs one. */
  alone(task: () => Promise<void>): Promise<void>;
}

export interface GoogleSignIn {
  clientId(shop: ShopInfo): string | null | undefined;
  /** Null when the shopper cancels. */
  askForIdToken(clientId: string): Promise<string | null>;
}

export interface Notice {
  orderId: string;
  title: string;
  body: string;
}

export interface Notifications {
  /** Calls back with the order of a tapped notice, even of one that launched the app. */
  onTap(handler: (orderId: string) => void): () => void;
  /** Asks for permission, if the system still lets the app ask. */
  ask(): Promise<void>;
  allowed(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  clear(): Promise<void>;
}

export interface PushMessage {
  orderId: string;
  /** The shopper tapped the notice; otherwise it has only arrived. */
  opened: boolean;
}

/** How order news reaches the shopper. A push vendor can take the local version's place. */
export interface PushChannel {
  /** Starts receiving for the signed-in shopper. The function it returns stops that. */
  register(): () => void;
  onMessage(handler: (message: PushMessage) => void): () => void;
  setOptIn(optIn: boolean): void;
}
