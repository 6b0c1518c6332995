import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

const TASK = 'catch-up-on-alerts'
// The shortest that either system allows.
const EVERY_MINUTES = 15

// Must be called as the bundle loads, since the system may start it with no screen.
export const defineCatchUp = (work) =>
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  )

export const scheduleCatchUp = () =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
