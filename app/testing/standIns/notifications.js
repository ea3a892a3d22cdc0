const requests = new Map();
let lastResponse = null;

export const channels = new Map();
export const { AndroidImportance } = jest.requireActual(
  "expo-notifications/build/NotificationChannelManager.types",
);

export function tapWhileClosed(identifier) {
  lastResponse = { notification: { request: requests.get(identifier) } };
}

export function setNotificationHandler() {}
export async function setBadgeCountAsync() {}
export const getPermissionsAsync = async () => ({ granted: true });
export const setNotificationChannelAsync = async (id, channel) =>
  channels.set(id, channel);
export const scheduleNotificationAsync = async (request) =>
  requests.set(request.identifier, request);
export const getPresentedNotificationsAsync = async () =>
  [...requests.values()].map((request) => ({ request }));
export const dismissNotificationAsync = async (id) => requests.delete(id);
export const dismissAllNotificationsAsync = async () => requests.clear();
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => (lastResponse = null);
export const addNotificationResponseReceivedListener = () => ({ remove() {} });
