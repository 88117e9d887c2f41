import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import express from 'express';
import {WebSocketServer, type WebSocket} from 'ws';
import * as z from 'zod';
import {pushMessageSchema, type PushMessage} from '@ninefold/core';
import {
  maskToken,
  providerError,
  requestSchema,
  type GorushNotification,
} from './protocol';

export interface PushOptions {
  host?: string;
  /** A free one by default. */
  port?: number;
}

export interface ReceivedPush {
  token: string;
  /** Gorush's name for it. Browsers count as Android, since both go through FCM. */
  platform: 'ios' | 'android';
  message: PushMessage;
  notification: GorushNotification;
  receivedAt: number;
}

export interface PushGateway {
  url: string;
  env: Record<string, string>;
  /** What reached a device, oldest first. */
  received(token?: string): ReceivedPush[];
  /** The tokens of the dev apps that are listening. */
  listening(): string[];
  /** The app was uninstalled. */
  killToken(token: string): void;
  /** `outage` refuses the whole request that holds the token, and `full` only its push. */
  failNext(token: string, fault: 'outage' | 'full'): Promise<void>;
  close(): Promise<void>;
}

const BEARER_TOKEN = 'stand-in-gateway-token';

/** Gorush in sync mode. In place of Apple and Google, it passes pushes to the dev apps by WebSocket. */
export async function startPushGateway({
  host = '127.0.0.1',
  port = 0,
}: PushOptions = {}): Promise<PushGateway> {
  const pushes: ReceivedPush[] = [];
  const deadTokens = new Set<string>();
  const faults = new Map<string, () => void>();
  const tokenOf = new Map<WebSocket, string>();

  function takeFault(token: string, fault: 'outage' | 'full'): boolean {
    faults.get(`${fault} ${token}`)?.();
    return faults.delete(`${fault} ${token}`);
  }

  function deliver(notification: GorushNotification, token: string): object[] {
    const {notif_id: id, message: text = '', data} = notification;
    const platform = notification.platform === 1 ? 'ios' : 'android';
    const error = takeFault(token, 'full')
      ? 'max capacity reached'
      : providerError(notification, deadTokens.has(token));
    if (error) {
      const failure = {type: 'failed-push', platform, message: text, error};
      return [{...failure, notif_id: id, token: maskToken(token)}];
    }
    const message = pushMessageSchema.parse(data);
    pushes.push({
      token,
      platform,
      message,
      notification,
      receivedAt: Date.now(),
    });
    for (const [socket, listensFor] of tokenOf) {
      if (listensFor === token) {
        socket.send(JSON.stringify(data));
      }
    }
    return [];
  }

  const app = express();
  app.post('/api/push', express.json({limit: '10mb'}), (request, response) => {
    const refuse = (code: number, message: string): unknown =>
      response.status(code).json({code, message});
    if (request.get('Authorization') !== `Bearer ${BEARER_TOKEN}`) {
      return refuse(401, 'Unauthorized');
    }
    const parsed = requestSchema.safeParse(request.body);
    if (!parsed.success) {
      return refuse(400, z.prettifyError(parsed.error));
    }
    const {notifications} = parsed.data;
    const tokens = notifications.flatMap(each => each.tokens);
    if (tokens.some(token => takeFault(token, 'outage'))) {
      return refuse(503, 'Service Unavailable');
    }
    const logs = notifications.flatMap(each =>
      each.tokens.flatMap(token => deliver(each, token)),
    );
    return response.json({success: 'ok', counts: tokens.length, logs});
  });

  const server = createServer(app).listen({host, port});
  await once(server, 'listening');
  new WebSocketServer({server}).on('connection', (socket, {url: path = ''}) => {
    tokenOf.set(socket, path.slice('/listen/'.length));
    socket.on('error', () => socket.terminate());
    socket.on('close', () => tokenOf.delete(socket));
  });

  const url = `http://${host}:${(server.address() as AddressInfo).port}`;
  return {
    url,
    env: {PUSH_GATEWAY_URL: url, PUSH_GATEWAY_TOKEN: BEARER_TOKEN},
    received: token => pushes.filter(push => !token || push.token === token),
    listening: () => [...tokenOf.values()],
    killToken: token => deadTokens.add(token),
    failNext: (token, fault) =>
      new Promise(met => faults.set(`${fault} ${token}`, met)),
    async close() {
      const closed = new Promise(resolve => server.close(resolve));
      tokenOf.forEach((_, socket) => socket.terminate());
      server.closeAllConnections();
      await closed;
    },
  };
}
