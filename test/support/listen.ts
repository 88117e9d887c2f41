import {once} from 'node:events';
import {WebSocket} from 'ws';
import {LIVE_PATH, type LiveEvent} from '@ninefold/core';

/** Opens the live channel, and resolves once the server has let it in or turned it away. */
export async function listen({url}: {url: string}, token: string) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const events: LiveEvent[] = [];
  const closed = once(socket, 'close').then(([code]) => code as number);
  socket.on('message', data => events.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({token}));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    events,
    closed,
    posts: () =>
      events.flatMap(event => (event.type === 'posts' ? event.items : [])),
    close: () => socket.close(),
  };
}
