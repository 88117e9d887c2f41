import type {Unsubscribe} from './device';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** The post's id. A second notification with one id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Handed to `onTap`. */
  data: NotificationData;
}

export interface PlannedNotification extends LocalNotification {
  /** Milliseconds since 1970. */
  at: number;
}

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'unasked' | 'unsupported';
  /** False where Android withholds exact alarms, so reminders can be late. */
  exactAlarms: boolean;
}

export interface Notifications {
  access(): Promise<NotificationAccess>;
  /** Asks the person, if the system still allows it. Call it from a tap. */
  requestAccess(): Promise<NotificationAccess>;
  /** Opens the system's page for mending one part. Null in a browser. */
  openSettings: ((part: keyof NotificationAccess) => Promise<void>) | null;
  /** Shows it now, in place of any set ahead or shown with the same id. */
  show(notification: LocalNotification): Promise<void>;
  /**
   * Makes these the only notifications waiting to fire, and gives the ids that
   * were set: the nearest 40 still to come on a phone, and none in a browser.
   */
  setAhead(planned: PlannedNotification[]): Promise<string[]>;
  shownIds(): Promise<string[]>;
  /** Removes it, whether it is shown or still waiting. */
  cancel(id: string): Promise<void>;
  /** A tap that started the app is kept for the first listener. */
  onTap(listener: (data: NotificationData) => void): Unsubscribe;
}
