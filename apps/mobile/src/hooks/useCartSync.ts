export function useCartSync(): void {}
