export function serverAddress(): string {
  return window.location.origin;
}

export function restoreServerAddress(): void {}
