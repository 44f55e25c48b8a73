/** The Socket.IO connection. Its events carry no data to show; they say which queries are stale. */
import { AppState } from 'react-native';
import { io } from 'socket.io-client';

import type { LocalNotification } from '@/adapters';

import { TAGS, type Tag } from './baseApi';
import { createTagCoalescer } from './socketCoalescer';

const MAX_RECONNECTION_DELAY_MS = 15_000;

/** The keys are the server's `EventName`. */
const TAGS_BY_EVENT: Record<string, Tag[]> = {
  'request:new': ['Request'],
  'request:changed': ['Request', 'Offer'],
  'offer:new': ['Request', 'Offer'],
  'offer:changed': ['Request', 'Offer'],
  'appointment:new': ['Appointment', 'Request', 'Offer'],
  'appointment:changed': ['Appointment', 'Profile'],
  'appointment:cancelled': ['Appointment', 'Request', 'Offer', 'Profile'],
  // Verification decides whether the name is locked and what Nearby lists.
  'profile:changed': ['Profile', 'Account', 'Request'],
  'notification:new': ['Notification'],
  'moderation:changed': ['Moderation'],
};

type SocketOptions = {
  apiUrl: string;
  token: string;
  onStale: (tags: Tag[]) => void;
  onPush: (notification: LocalNotification) => void;
};

/** Stays connected while the app is in the foreground. Returns the function that closes it. */
export function openSocket({ apiUrl, token, onStale, onPush }: SocketOptions): () => void {
  const coalescer = createTagCoalescer(onStale);
  // `io` reads a path in its URL as a namespace, so the API's base path goes in `path`.
  const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
  const socket = io(origin, {
    path: pathname,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });

  // Socket.IO does not retry after a refusal. The account's refetch gets a 401 and ends the session.
  function verifySession(): void {
    onStale(['Account']);
  }

  // Every open query is fetched when the socket opens and when the app returns to the foreground.
  // Null once the connection that followed has succeeded or failed.
  let fetchTime: number | null = performance.now();

  // The server does not replay events, so one may have been missed before this connection.
  function refetchMissedChanges(): void {
    const lastFetchTime = fetchTime;
    fetchTime = null;
    if (lastFetchTime === null) return onStale([...TAGS]);
    socket.emit('idle-time', (idleMs: number) => {
      if (idleMs <= performance.now() - lastFetchTime) onStale([...TAGS]);
    });
  }

  for (const [name, tags] of Object.entries(TAGS_BY_EVENT)) {
    socket.on(name, () => coalescer.addTags(tags));
  }
  socket.on('push', onPush);
  socket.on('connect', refetchMissedChanges);
  socket.on('connect_error', () => {
    fetchTime = null;
    if (!socket.active) verifySession();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') verifySession();
  });

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'background') socket.disconnect();
    if (status === 'active' && !socket.active) {
      fetchTime = performance.now();
      socket.connect();
    }
  });

  return () => {
    appStateSubscription.remove();
    socket.disconnect();
    coalescer.cancelTimers();
  };
}
