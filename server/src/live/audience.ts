import type {WebSocket} from 'ws';

/** Which sockets hear which topics. A topic is a user's or a workspace's id. */
export class Audience {
  private readonly socketsByTopic = new Map<string, Set<WebSocket>>();
  private readonly topicsBySocket = new Map<WebSocket, string[]>();

  of(topic: string): WebSocket[] {
    return [...(this.socketsByTopic.get(topic) ?? [])];
  }

  seat(socket: WebSocket, topics: string[]): void {
    this.remove(socket);
    this.topicsBySocket.set(socket, topics);
    for (const topic of topics) {
      const sockets = this.socketsByTopic.get(topic) ?? new Set();
      this.socketsByTopic.set(topic, sockets.add(socket));
    }
  }

  remove(socket: WebSocket): void {
    for (const topic of this.topicsBySocket.get(socket) ?? []) {
      const sockets = this.socketsByTopic.get(topic);
      sockets?.delete(socket);
      if (sockets?.size === 0) {
        this.socketsByTopic.delete(topic);
      }
    }
    this.topicsBySocket.delete(socket);
  }
}
