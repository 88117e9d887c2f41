import {v4 as newId} from 'uuid';
import {pushMessageSchema, type PushMessage} from '@ninefold/core';
import type {KeyValueStorage} from '../../app/lib/platform/device';
import type {PushService} from '../../app/lib/services/pushService';

const TOKEN_KEY = 'localPushToken';
const RECONNECT_MS = 3000;
/** As in dev/ports.ts. */
const GATEWAY_PORT_OFFSET = 4;

/** Where `npm run dev` has its gateway stand-in. */
export function gatewayBeside(apiUrl: string): string {
  return apiUrl.replace(
    /\d+$/,
    port => `${Number(port) + GATEWAY_PORT_OFFSET}`,
  );
}

export interface LocalPush extends PushService {
  /** Fires the handlers, as an arriving push does. */
  fire(message: PushMessage): void;
}

/** Hears the gateway stand-in while the app runs. The app shows what it hears, through notifee on a phone. */
export function createLocalPush(
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
  gatewayUrl?: string | null,
): LocalPush {
  const handlers = new Set<(message: PushMessage) => void>();
  let registration: Promise<string> | undefined;

  const fire = (message: PushMessage): void =>
    handlers.forEach(handler => handler(message));

  function listenAt(address: string): void {
    const socket = new WebSocket(address);
    socket.onmessage = ({data}) =>
      fire(pushMessageSchema.parse(JSON.parse(data)));
    socket.onclose = () => setTimeout(() => listenAt(address), RECONNECT_MS);
  }

  async function registerOnce(): Promise<string> {
    const token = (await storage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
    await storage.setItem(TOKEN_KEY, token);
    if (gatewayUrl) {
      listenAt(`${gatewayUrl.replace(/^http/, 'ws')}/listen/${token}`);
    }
    return token;
  }

  return {
    fire,
    register: () => (registration ??= registerOnce()),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
