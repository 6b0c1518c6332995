// Draws every icon, and the web manifest that lists them, from the theme. Run it after changing the logo.
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { kebabCase } from 'es-toolkit'
import sharp from 'sharp'
import { colors, logo } from '#rules/theme.js'
import { root } from './steps.js'

// `share` is how much of the picture's width the logo takes. Launchers crop the rest.
const icons = {
  'assets/icon.png': { size: 1024, share: 0.7, ground: colors.canvas },
  'assets/adaptive-icon.png': { size: 1024, share: 0.5 },
  'assets/splash.png': { size: 1024, share: 1 },
  'assets/notification-icon.png': {
    size: 96,
    share: 0.9,
    stroke: colors.paper,
  },
  'public/icon-192.png': { size: 192, share: 0.7, ground: colors.canvas },
  'public/icon-512.png': { size: 512, share: 0.7, ground: colors.canvas },
  'public/favicon.png': { size: 64, share: 1 },
}

function svgOf({ size, share, stroke }) {
  const attributes = (shape) =>
    Object.entries({ ...shape, stroke: stroke ?? shape.stroke })
      .map(([name, value]) => `${kebabCase(name)}="${value}"`)
      .join(' ')
  const [side, margin] = [size * share, (size * (1 - share)) / 2]
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <svg x="${margin}" y="${margin}" width="${side}" height="${side}" viewBox="${logo.viewBox}" fill="none">
      <circle ${attributes(logo.tread)}/><path ${attributes(logo.chevrons)}/>
    </svg>
  </svg>`
}

await mkdir(join(root, 'app/assets'), { recursive: true })
for (const [path, icon] of Object.entries(icons)) {
  await sharp(Buffer.from(svgOf(icon)))
    .flatten(icon.ground ? { background: icon.ground } : false)
    .toFile(join(root, 'app', path))
}

const manifest = {
  name: 'Treadshift',
  short_name: 'Treadshift',
  start_url: '/',
  display: 'standalone',
  background_color: colors.canvas,
  theme_color: colors.bar,
  icons: [192, 512].map((size) => ({
    src: `/icon-${size}.png`,
    sizes: `${size}x${size}`,
    type: 'image/png',
    purpose: 'any maskable',
  })),
}
await writeFile(
  join(root, 'app/public/app.webmanifest'),
  `${JSON.stringify(manifest, null, 2)}\n`
)
