export const DATABASE_STORAGE_KEY = 'database';

export function readStoredDatabase(): Uint8Array | undefined {
  const base64 = localStorage.getItem(DATABASE_STORAGE_KEY);
  return base64 === null ? undefined : Uint8Array.fromBase64(base64);
}

/** Undefined `bytes` delete the stored database. */
export function writeStoredDatabase(bytes: Uint8Array | undefined): void {
  if (bytes) localStorage.setItem(DATABASE_STORAGE_KEY, bytes.toBase64());
  else localStorage.removeItem(DATABASE_STORAGE_KEY);
}
