export const SETTINGS_KEY = 'settings';
export const DELETION_PENDING_KEY = 'deletionPending';
export const MANIFEST_SYNC_KEY = 'manifestSync';

export type KeyPrefix = 'session' | 'drillChunk' | 'bookmark' | 'keyReveal' | 'quarantine';

export function createKey(prefix: KeyPrefix, id: string): string {
  return `${prefix}:${id}`;
}

export function hasPrefix(key: string, prefix: KeyPrefix): boolean {
  return key.startsWith(createKey(prefix, ''));
}
