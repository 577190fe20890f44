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
  clientId(shop: ShopInfo & { googleWebClientId?: string | null }): string | null | undefined;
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
  /** Asks for permission, unless the shopper has already answered. */
  ask(): Promise<void>;
  allowed(): Promise<boolean>;
  show(notice: Notice): Promise<void>;
  clear(): Promise<void>;
}
