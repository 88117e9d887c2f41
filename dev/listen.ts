import {once} from 'node:events';
import {WebSocket} from 'ws';
import {LIVE_PATH, type LiveEvent, type Post} from '@ninefold/core';

export interface Listener {
  socket: WebSocket;
  events: LiveEvent[];
  /** Resolves to the closing code. */
  closed: Promise<number>;
  posts(): Post[];
  close(): void;
}

/** Opens the live channel, and resolves once the server has let it in or turned it away. */
export async function listen(
  {url}: {url: string},
  token: string,
): Promise<Listener> {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const events: LiveEvent[] = [];
  const closed = once(socket, 'close').then(([code]) => code as number);
  socket.on('message', data => events.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({token}));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    socket,
    events,
    closed,
    posts: () =>
      events.flatMap(event => (event.type === 'posts' ? event.items : [])),
    close: () => socket.close(),
  };
}
