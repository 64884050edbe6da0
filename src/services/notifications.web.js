const tapListeners = new Set();

const toPermission = (permission = 'denied') => (permission === 'default' ? 'undetermined' : permission);

export const readPermission = async () => toPermission(window.Notification?.permission);
export const askPermission = async () => toPermission(await window.Notification?.requestPermission());

/** A page can't open the browser's settings. */
export const openSystemSettings = null;

export async function notify({ title, body, data }) {
  new Notification(title, { body }).onclick = () => {
    window.focus();
    tapListeners.forEach((listener) => listener(data));
  };
}

export function watchNotificationTaps(onTap) {
  tapListeners.add(onTap);
  return () => tapListeners.delete(onTap);
}
