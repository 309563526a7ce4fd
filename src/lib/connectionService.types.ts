/** Keeps the app running while it is out of sight, behind a notice that the person can see. */
export interface ConnectionService {
  isAvailable: boolean;
  /** Starts it, or changes its notice. Android allows a start only while the app is in view. */
  show: (notice: string) => Promise<void>;
  stop: () => Promise<void>;
}
