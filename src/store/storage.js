import {createAsyncStorage} from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('spritzfolk');

/** Everything stored for a member is under their id, so no one else loads it. */
export function getMemberKey(userId, name) {
  return `member/${userId}/${name}`;
}

export async function readJson(key) {
  return JSON.parse(await storage.getItem(key));
}

export function writeJson(key, value) {
  return storage.setItem(key, JSON.stringify(value));
}

export async function listKeys(prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Deletes the member's data under `name`, or without one all of it. */
export async function clearMemberStorage(userId, name = '') {
  await storage.removeMany(await listKeys(getMemberKey(userId, name)));
}
