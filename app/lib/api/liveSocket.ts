import {LIVE_PATH, LIVE_SIGNED_OUT_CODE, liveEventSchema} from '@ninefold/core';
import type {LiveHandlers} from './api';

export function openLiveSocket(
  apiUrl: string,
  token: string,
  {onEvent, onClose}: LiveHandlers,
): () => void {
  const socket = new WebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH);
  socket.onopen = () => socket.send(JSON.stringify({token}));
  socket.onmessage = ({data}) => {
    // A newer server may send events that this app does not know.
    const event = liveEventSchema.safeParse(JSON.parse(String(data)));
    if (event.success) {
      onEvent(event.data);
    }
  };
  socket.onclose = ({code}) =>
    onClose(code === LIVE_SIGNED_OUT_CODE ? 'signedOut' : 'dropped');
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
