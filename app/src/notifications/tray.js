import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "~/i18n";

// iOS's "critical" level needs Apple's approval, so it is not used.
const INTERRUPTION_LEVELS = { banner: "active", breakthrough: "timeSensitive" };
const ANDROID_CHANNELS = {
  banner: { importance: Notifications.AndroidImportance.HIGH },
  breakthrough: {
    importance: Notifications.AndroidImportance.MAX,
    bypassDnd: true,
  },
};

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: !request.content.data.silent,
    shouldPlaySound: !request.content.data.silent,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

/**
 * The system's notifications. An entry is `{id, tag, path, title, body,
 * sourceName?, reach, count, silent}`, and replaces the one with its `tag`.
 */
export default {
  async prepare() {
    if (Platform.OS !== "android") return;
    for (const [reach, loudness] of Object.entries(ANDROID_CHANNELS)) {
      await Notifications.setNotificationChannelAsync(reach, {
        name: t(`common.reach.${reach}`),
        description: t(`common.reachMeaning.${reach}`),
        ...loudness,
      });
    }
  },

  show({ tag, path, title, body, sourceName, reach, count, silent }) {
    return Notifications.scheduleNotificationAsync({
      identifier: tag,
      content: {
        title,
        subtitle: sourceName,
        body,
        sound: !silent,
        interruptionLevel: silent ? "passive" : INTERRUPTION_LEVELS[reach],
        data: { tag, path, count, silent },
      },
      trigger: Platform.OS === "android" ? { channelId: reach } : null,
    });
  },

  /** The `{tag, count}` of each entry that is showing. */
  async list() {
    const showing = await Notifications.getPresentedNotificationsAsync();
    return showing.map(({ request }) => ({ ...request.content.data }));
  },

  dismiss: Notifications.dismissNotificationAsync,
  dismissAll: Notifications.dismissAllNotificationsAsync,
  setBadge: Notifications.setBadgeCountAsync,

  /** Hands over the `path` of each tapped entry, also one that started the app. */
  onTap(handler) {
    function follow(response) {
      Notifications.clearLastNotificationResponse();
      handler(response.notification.request.content.data.path);
    }
    const starting = Notifications.getLastNotificationResponse();
    if (starting) follow(starting);
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
};
