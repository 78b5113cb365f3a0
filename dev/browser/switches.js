// The panel and the app's frame share these through cookies, which the dev
// proxy can also read.
const channel = new BroadcastChannel('switches');

export function readSwitch(name) {
  const cookies = new URLSearchParams(document.cookie.replaceAll('; ', '&'));
  return JSON.parse(cookies.get(name));
}

export function writeSwitch(name, value) {
  document.cookie = `${name}=${encodeURIComponent(JSON.stringify(value))}; path=/`;
  channel.postMessage(name);
}

export function subscribeToSwitches(listener, signal) {
  channel.addEventListener('message', listener, {signal});
}
