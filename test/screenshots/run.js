import assert from 'node:assert/strict'
import { rm } from 'node:fs/promises'
import { test } from 'node:test'
import { Option, program } from 'commander'
import { memoize } from 'es-toolkit'
import { languages } from '#rules/translator.js'
import { writeContactSheets } from './contactSheets.js'
import { devices } from './devices.js'
import { screens, states } from './screens/index.js'
import { openStudio } from './studio.js'

const SHEETS = 'screenshots/sheets'
const widths = Object.values(devices).flatMap(({ sizes }) =>
  sizes.map(({ width }) => String(width))
)
const someOf = (name, all) =>
  new Option(`--${name} <${name}...>`).choices(all).default(all, 'all')

const wanted = program
  .name('npm run screenshots --')
  .description('Photographs every screen into screenshots/, and checks it.')
  .option('--screen <pattern...>', 'such as work/ or press$', [''])
  .addOption(someOf('state', states))
  .addOption(someOf('width', widths))
  .addOption(someOf('language', languages))
  .option('--height <dp>', 'to see the whole of a long page', Number)
  .parse()
  .opts()

const sizesOf = ({ device }) =>
  devices[device].sizes
    .filter(({ width }) => wanted.width.includes(String(width)))
    .map(({ width, height }) => ({ width, height: wanted.height ?? height }))

const visits = wanted.state.flatMap((state) =>
  wanted.language.flatMap((language) =>
    screens
      .filter(
        (screen) =>
          wanted.screen.some((pattern) => screen.name.match(pattern)) &&
          screen.states.includes(state) &&
          devices[screen.device].languages.includes(language) &&
          sizesOf(screen).length > 0
      )
      .map((screen) => ({ screen, state, language }))
  )
)
if (visits.length === 0) program.error('No screen matches those filters.')

test('Screenshots', async (t) => {
  const studioOf = memoize((isEmpty) => openStudio(t, { isEmpty }))
  const pictures = []

  for (const { screen, state, language } of visits) {
    const { name } = screen
    const show = await studioOf(state === 'empty')
    const sizes = sizesOf(screen)
    const isFirstLook = !pictures.some(
      (picture) => picture.name === name && picture.state === state
    )
    await t.test(`${name}, ${state}, ${language}`, async () => {
      const stage = await show(screen, { state, language, size: sizes[0] })
      const faults = isFirstLook ? await stage.accessFaults() : []
      for (const size of sizes) {
        const take = `${state}-${language}-${size.width}`
        const file = `screenshots/${name}/${take}.png`
        await stage.page.setViewportSize(size)
        await stage.settle()
        const bytes = await stage.page.screenshot({ path: file })
        pictures.push({ name, state, take, size, bytes })
      }
      faults.push(...stage.takeConsole())
      assert.ok(faults.length === 0, faults.join('\n'))
    })
  }

  await rm(SHEETS, { recursive: true, force: true })
  await writeContactSheets(pictures, SHEETS)
  t.diagnostic(`${pictures.length} pictures. Contact sheets: ${SHEETS}/`)
})
