export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationCategory = 'reminder' | 'announcement';

/** The operating system stores and shows every field, so none may hold health data. */
export interface LocalNotification {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  fireAt: Date;
  /** Fires every day at the local time of `fireAt`. */
  repeatsDaily?: boolean;
}

export interface PushService {
  /** Asks for permission, unless the user has already decided. */
  register(): Promise<NotificationPermission>;
  getPermission(): Promise<NotificationPermission>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  cancelAll(): Promise<void>;
  listScheduledIds(category: NotificationCategory): Promise<string[]>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (category: NotificationCategory) => void): () => void;
}
