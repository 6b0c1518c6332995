import Ionicons from '@expo/vector-icons/Ionicons'
import titleLatin from '@fontsource/fauna-one/files/fauna-one-latin-400-normal.woff2'
import titleExtended from '@fontsource/fauna-one/files/fauna-one-latin-ext-400-normal.woff2'
import regularLatin from '@fontsource/inter/files/inter-latin-400-normal.woff2'
import strongLatin from '@fontsource/inter/files/inter-latin-600-normal.woff2'
import boldLatin from '@fontsource/inter/files/inter-latin-700-normal.woff2'
import regularExtended from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2'
import strongExtended from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2'
import boldExtended from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2'
import regularVietnamese from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2'
import strongVietnamese from '@fontsource/inter/files/inter-vietnamese-600-normal.woff2'
import boldVietnamese from '@fontsource/inter/files/inter-vietnamese-700-normal.woff2'
import ranges from '@fontsource/inter/unicode.json'
import { fonts } from './theme'

// A browser fetches a subset only when a text needs it. Where two overlap, the later one wins.
const subsets = ['latin-ext', 'vietnamese', 'latin']
const files = {
  [fonts.title]: [titleExtended, regularVietnamese, titleLatin],
  [fonts.regular]: [regularExtended, regularVietnamese, regularLatin],
  [fonts.strong]: [strongExtended, strongVietnamese, strongLatin],
  [fonts.bold]: [boldExtended, boldVietnamese, boldLatin],
}

// For the alphabets that no subset holds.
const SYSTEM_FONT = 'local("Roboto"), local("Helvetica Neue"), local("Arial")'

function addFamily([family, urls]) {
  const faces = urls.map(
    (url, index) =>
      new FontFace(family, `url("${url}")`, {
        unicodeRange: ranges[subsets[index]],
        display: 'swap',
      })
  )
  for (const face of [new FontFace(family, SYSTEM_FONT), ...faces])
    document.fonts.add(face)
  return faces.at(-1).load()
}

export default async function loadFonts() {
  await Promise.all(Object.entries(files).map(addFamily))
  // The largest of them. On a first visit the words need not wait for it.
  Ionicons.loadFont().catch(() => {})
}
