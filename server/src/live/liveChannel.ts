import type {Server} from 'node:http';
import {eq} from 'drizzle-orm';
import {WebSocketServer, type RawData, type WebSocket} from 'ws';
import {
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_SIGNED_OUT_CODE,
  liveHelloSchema,
  type LiveEvent,
} from '@ninefold/core';
import {findCaller} from '../auth/sessions';
import {memberships} from '../db/schema/people';
import type {Services} from '../services';
import type {Notice} from './announce';
import {Audience} from './audience';
import {listenForNotices} from './listener';
import {toEvent} from './toEvent';

const HELLO_TIMEOUT_MS = 10_000;
const MAX_UNREAD_BYTES = 8 * 1024 * 1024;

function send(sockets: Iterable<WebSocket>, event: LiveEvent): void {
  const text = JSON.stringify(event);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
}

function tokenIn(hello: RawData): string {
  try {
    return liveHelloSchema.parse(JSON.parse(hello.toString())).token;
  } catch {
    return '';
  }
}

/** Passes notices on to open apps. One that may have missed any is dropped, and reconnects. */
export async function startLiveChannel(
  services: Services,
  server: Server,
): Promise<{close(): Promise<void>}> {
  const {db, log} = services;
  const audience = new Audience();
  const tokens = new WeakMap<WebSocket, string>();
  const latestAdmission = new WeakMap<WebSocket, symbol>();
  const channel = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: 1024,
  });

  function drop(sockets: Iterable<WebSocket>): void {
    for (const socket of sockets) {
      socket.terminate();
    }
  }

  async function admit(socket: WebSocket): Promise<void> {
    const admission = Symbol();
    latestAdmission.set(socket, admission);
    const isCurrent = (): boolean =>
      socket.readyState === socket.OPEN &&
      latestAdmission.get(socket) === admission;
    const caller = await findCaller(db, tokens.get(socket) ?? '');
    if (!caller) {
      socket.close(LIVE_SIGNED_OUT_CODE);
    }
    if (!caller || !isCurrent()) {
      return;
    }
    // Seated first as the user alone, to hear of a removal during the read below.
    audience.seat(socket, [caller.userId]);
    const joined = await db
      .select()
      .from(memberships)
      .where(eq(memberships.userId, caller.userId));
    if (isCurrent()) {
      audience.seat(socket, [
        caller.userId,
        ...joined.map(row => row.workspaceId),
      ]);
      send([socket], {type: 'ready'});
    }
  }

  async function passOn(notice: Notice, topic: string): Promise<void> {
    const sockets = audience.of(topic);
    if (notice.type === 'access') {
      sockets.forEach(socket => audience.seat(socket, [topic]));
      await Promise.all(sockets.map(admit));
    } else if (sockets.length > 0) {
      const event = await toEvent(services, notice);
      send(audience.of(topic), event);
    }
  }

  function greet(socket: WebSocket): void {
    const silence = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    socket.on('error', () => socket.terminate());
    socket.once('close', () => {
      clearTimeout(silence);
      audience.remove(socket);
    });
    socket.once('message', hello => {
      clearTimeout(silence);
      tokens.set(socket, tokenIn(hello));
      admit(socket).catch(() => socket.terminate());
    });
  }

  const stopListening = await listenForNotices(services, {
    onGap: () => drop(channel.clients),
    onNotice(notice) {
      const topic = 'userId' in notice ? notice.userId : notice.workspaceId;
      passOn(notice, topic).catch((err: unknown) => {
        log.warn({err}, 'A live update was not passed on');
        drop(audience.of(topic));
      });
    },
  });
  server.on('upgrade', (request, socket, head) =>
    channel.handleUpgrade(request, socket, head, greet),
  );
  // Apps cannot see pings, and a write is also how a dead connection comes to light here.
  const heartbeat = setInterval(
    () => send(channel.clients, {type: 'heartbeat'}),
    LIVE_HEARTBEAT_MS,
  );

  return {
    close() {
      clearInterval(heartbeat);
      drop(channel.clients);
      channel.close();
      return stopListening();
    },
  };
}
