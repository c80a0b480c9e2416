import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createTaskQueue } from '../domain/taskQueue';
import { MESSAGES } from '../i18n';
import { ANDROID_VIBRATION_PATTERNS } from './vibrationPatterns';

// Both files must be listed under `sounds` in the expo-notifications plugin of app.json. iOS
// vibrates only for a notification that has a sound, so a muted one plays the silent file.
const SOUND_FILE_NAME = 'cycle_end.wav';
const SILENT_FILE_NAME = 'silence.wav';

// Android fixes a channel's sound at creation, so each value of soundOn has its own channel.
const AUDIBLE_CHANNEL_ID = 'cycle-end';
const VIBRATION_CHANNEL_ID = 'cycle-end-vibration';

export function createNotificationsService() {
  const enqueueTask = createTaskQueue();

  // An inactive iOS app (Control Center, app switcher) counts as foreground, where a notification
  // without a handler is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only to an app that has a channel.
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    openSettings: () => Linking.openSettings(),

    /**
     * Replaces every pending notification with `requests`: `{ id, title, body, fireAtMs, hasSound }`.
     * Calls are serialized, so a cancellation cannot run before the schedule that it cancels.
     */
    replaceSchedule: (requests) => enqueueTask(() => replacePendingRequests(requests)),

    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
  };
}

// `status` is not used, because Android reports "denied" before the first prompt.
function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

async function replacePendingRequests(requests) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (requests.length === 0) return;

  await createChannels();
  // iOS rejects a date that has passed by now, which must not prevent the later requests.
  const results = await Promise.allSettled(requests.map(scheduleRequest));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

function scheduleRequest({ id, title, body, fireAtMs, hasSound }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: hasSound ? SOUND_FILE_NAME : SILENT_FILE_NAME,
      vibrate: ANDROID_VIBRATION_PATTERNS.cycleEnd,
      priority: Notifications.AndroidNotificationPriority.MAX,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: hasSound ? AUDIBLE_CHANNEL_ID : VIBRATION_CHANNEL_ID,
    },
  });
}

async function createChannels() {
  if (Platform.OS !== 'android') return;
  const { audibleChannel, vibrationChannel } = MESSAGES.cpr.notification;
  await createChannel(AUDIBLE_CHANNEL_ID, { name: audibleChannel, sound: SOUND_FILE_NAME });
  await createChannel(VIBRATION_CHANNEL_ID, { name: vibrationChannel, sound: null });
}

function createChannel(channelId, { name, sound }) {
  return Notifications.setNotificationChannelAsync(channelId, {
    name,
    sound,
    importance: Notifications.AndroidImportance.HIGH,
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    enableVibrate: true,
    vibrationPattern: ANDROID_VIBRATION_PATTERNS.cycleEnd,
    showBadge: false,
  });
}
