import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { wipeAtSignOut } from './session'

// In points. iOS takes its margins from here, and Android from the page's own style.
const a4 = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 40, left: 40 },
  // Android would print in the phone's own text size.
  textZoom: 100,
}

// The receiving app may read a file long after the share sheet has closed.
const folder = () => new Directory(Paths.cache, 'shared')
wipeAtSignOut(() => folder().exists && folder().delete())

function fileNamed(name) {
  folder().create({ idempotent: true })
  return new File(folder(), name)
}

export async function sharePdf(name, html) {
  const printed = await printToFileAsync({ html, ...a4 })
  const file = fileNamed(`${name}.pdf`)
  await new File(printed.uri).move(file, { overwrite: true })
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  })
}

export async function shareCsv(name, text) {
  const file = fileNamed(`${name}.csv`)
  file.create({ overwrite: true })
  file.write(text)
  await shareAsync(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  })
}
