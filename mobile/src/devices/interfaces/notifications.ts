export interface LocalNotification {
  title: string;
  body: string;
  /** The route to open when the notification is pressed. */
  href: string;
}

export interface Notifications {
  /** Prompts if the system allows it, and resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Removes the app's notifications from the system's list. */
  dismissAll(): Promise<void>;
  /** Also reports the notification that launched the app. Returns a function that unsubscribes. */
  subscribeToPresses(onPress: (href: string) => void): () => void;
}
