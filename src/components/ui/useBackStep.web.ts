/** A browser's Back moves through addresses only. */
export function useBackStep(): void {}
