import { SECOND_MS } from "@kolikry/domain";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

// app.config.js bundles this file as a native resource.
const OFFER_SOUND = "offer.wav";

const CHANNELS = {
  offers: { importance: Notifications.AndroidImportance.MAX, sound: OFFER_SOUND },
  status: { importance: Notifications.AndroidImportance.HIGH },
};

// Without a handler, a notification that fires while the app is open is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannels(channelNames) {
  for (const [channelId, options] of Object.entries(CHANNELS)) {
    const channel = { ...options, name: channelNames[channelId], enableVibrate: true };
    await Notifications.setNotificationChannelAsync(channelId, channel);
  }
}

export const notifications = {
  async requestPermission(channelNames) {
    // Android shows the permission prompt only after a channel exists.
    if (Platform.OS === "android") await createChannels(channelNames);
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  /** Shows a notification now or after `delayMs`, replacing any other with the same `id`. */
  showNotification({ id, channel, title, body, delayMs }) {
    const request = {
      identifier: id,
      content: { title, body, sound: CHANNELS[channel].sound ?? true },
    };
    if (delayMs) {
      const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
      const trigger = { type, seconds: delayMs / SECOND_MS, channelId: channel };
      return Promise.all([
        Notifications.dismissNotificationAsync(id),
        Notifications.scheduleNotificationAsync({ ...request, trigger }),
      ]);
    }
    return Promise.all([
      Notifications.cancelScheduledNotificationAsync(id),
      Notifications.scheduleNotificationAsync({ ...request, trigger: { channelId: channel } }),
    ]);
  },

  dismissNotification(id) {
    return Promise.all([
      Notifications.cancelScheduledNotificationAsync(id),
      Notifications.dismissNotificationAsync(id),
    ]);
  },
};
