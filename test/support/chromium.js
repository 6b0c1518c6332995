import { findProgram } from './programs.js'

export const chromiumPath =
  process.env.CHROMIUM_PATH ??
  findProgram(['chromium', 'chromium-browser', 'google-chrome'])
