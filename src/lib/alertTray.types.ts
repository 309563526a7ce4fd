/** A notification, as the phone holds it. */
export interface PhoneAlert {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
  /** When to ring. With none, it shows now. */
  fireAt?: string;
}

/** The system's notifications: those on show, and those that it will ring later. */
export interface AlertTray {
  askPermission: () => Promise<void>;
  isAllowed: () => Promise<boolean>;
  /** Replaces a pending alert that has the same id. */
  post: (alert: PhoneAlert) => Promise<void>;
  pending: () => Promise<PhoneAlert[]>;
  cancel: (id: string) => Promise<void>;
  clearShown: () => Promise<void>;
  /** A tap is waiting for `onTap`, as when it opened the app. */
  hasTap: () => boolean;
  /** Also tells of the tap that opened the app. Returns how to stop. */
  onTap: (open: (href: string) => void) => () => void;
}
