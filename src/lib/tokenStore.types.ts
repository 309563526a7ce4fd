export interface SecretStore {
  read: () => string | null;
  write: (value: string) => void;
  clear: () => Promise<void>;
}
