import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { t } from '../../contexts/language'

const { MAX, DEFAULT, LOW } = Notifications.AndroidImportance

// One Android channel for each tone, so that people can mute the rest and keep the urgent ones.
const channels = {
  urgent: { importance: MAX, vibrationPattern: [0, 600, 200, 600, 200, 600] },
  normal: { importance: DEFAULT },
  quiet: { importance: LOW, sound: null, enableVibrate: false },
}

// Without this, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: request.content.data.tone !== 'quiet',
    shouldPlaySound: request.content.data.tone !== 'quiet',
    shouldShowList: true,
    shouldSetBadge: false,
  }),
})

// Android 13 does not ask for permission until there is a channel.
async function createChannels() {
  if (Platform.OS !== 'android') return
  for (const [tone, channel] of Object.entries(channels)) {
    await Notifications.setNotificationChannelAsync(tone, {
      name: t(`alerts.tones.${tone}`),
      ...channel,
    })
  }
}

// "on", "off", or "unasked" while the system would still put the question.
export async function readPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
  return granted ? 'on' : canAskAgain ? 'unasked' : 'off'
}

export async function askPermission() {
  await createChannels()
  if ((await readPermission()) === 'unasked')
    await Notifications.requestPermissionsAsync()
}

// One with the `id` of an earlier one replaces it. `data` comes back with its tap.
export const showNotification = ({ id, title, body, tone, data }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { ...data, tone },
      sound: tone !== 'quiet',
      interruptionLevel: tone === 'quiet' ? 'passive' : 'active',
    },
    trigger: { channelId: tone },
  })

export const dismissNotification = (id) =>
  Notifications.dismissNotificationAsync(id)

export const dismissAllNotifications = () =>
  Notifications.dismissAllNotificationsAsync()

const dataOf = (response) => response?.notification.request.content.data

// Hears each tap, starting with the last one that was not forgotten, which may have launched the app.
export function onNotificationTap(listener) {
  const earlier = dataOf(Notifications.getLastNotificationResponse())
  if (earlier) listener(earlier)
  const subscription = Notifications.addNotificationResponseReceivedListener(
    (response) => listener(dataOf(response))
  )
  return () => subscription.remove()
}

export const forgetLastTap = () => Notifications.clearLastNotificationResponse()
