export function useProStatusSync(): void {}
