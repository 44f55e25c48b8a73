/** The Socket.IO connection. Event payloads contain only ids, which select the tags to invalidate. */
import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import type { LocalNotification } from '@/adapters';

import { listRuleNames, listTags } from './cacheRules';
import { TAGS, type Tag } from './tags';

const MAX_RECONNECTION_DELAY_MS = 15_000;

type SocketOptions = {
  apiUrl: string;
  token: string;
  onStale: (tags: Tag[]) => void;
  /** Called when a connection attempt has made every tag stale. */
  onSettled: () => void;
  onPush: (notification: LocalNotification) => void;
};

/** Stays connected while the app is in the foreground. Returns the function that closes it. */
export function openSocket({
  apiUrl,
  token,
  onStale,
  onSettled,
  onPush,
}: SocketOptions): () => void {
  // `io` reads a path in its URL as a namespace, so the API's base path goes in `path`.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  // Socket.IO does not retry a rejected handshake. If the token is invalid, the account's refetch
  // returns 401, which ends the session.
  function verifySession(): void {
    onStale(['Account']);
  }

  // The server does not replay the events from before a connection.
  let isRefetchDue = true;
  function refetchAll(): void {
    isRefetchDue = false;
    onStale([...TAGS]);
    onSettled();
  }

  // An event without a rule, as from a newer server, has no listener and is ignored.
  for (const name of new Set(listRuleNames('events'))) {
    socket.on(name, (payload: unknown) => onStale(listTags('events', name, payload)));
  }
  socket.on('push', onPush);
  socket.on('connect', refetchAll);
  socket.on('connect_error', () => {
    // A network can block WebSockets and still pass HTTP.
    if (isRefetchDue) refetchAll();
    if (!socket.active) verifySession();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') verifySession();
  });

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') {
      isRefetchDue = true;
      socket.disconnect();
    }
    if (status === 'active' && !socket.active) socket.connect();
  });

  return () => {
    appStateSubscription.remove();
    socket.disconnect();
  };
}
