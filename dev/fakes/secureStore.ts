import type { SecureStore } from '@/services/storage/secureStore';
import { runAsync } from './runAsync';

export interface FakeSecureStore extends SecureStore {
  items: Map<string, string>;
}

function validateName(name: string): string {
  if (!/^[\w.-]+$/.test(name)) throw new Error(`name must match [\\w.-]+, got "${name}"`);
  return name;
}

export function createFakeSecureStore(): FakeSecureStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: (name) => runAsync(() => items.get(validateName(name)) ?? null),
    setItem: (name, value) => runAsync(() => void items.set(validateName(name), value)),
    deleteItem: (name) => runAsync(() => void items.delete(validateName(name))),
  };
}
