export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlock';

export const keychainState = { items: new Map(), isLocked: false };

export function resetKeychain() {
  keychainState.items.clear();
  keychainState.isLocked = false;
}

export async function setItemAsync(key, value, options) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Key ${key} has an invalid character`);
  // An update keeps the accessibility class of the first write.
  const item = keychainState.items.get(key) ?? { accessibility: options?.keychainAccessible };
  keychainState.items.set(key, { ...item, value });
}

export async function getItemAsync(key) {
  const item = keychainState.items.get(key);
  if (!item) return null;
  if (keychainState.isLocked && item.accessibility !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
    throw new Error(`Key ${key} is unreadable while the phone is locked`);
  }
  return item.value;
}

export async function deleteItemAsync(key) {
  keychainState.items.delete(key);
}
