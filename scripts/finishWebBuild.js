// Adds to Expo's web export what lets it start and scan with no connection.
import { copyFile } from 'node:fs/promises'
import { join } from 'node:path'
import { generateSW } from 'workbox-build'
import { precompress } from './precompress.js'
import { root } from './steps.js'

const dist = join(root, 'app/dist')

await copyFile(
  new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  join(dist, 'zxing_reader.wasm')
)
await generateSW({
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,wasm,webmanifest}'],
  // Expo files its fonts under assets/node_modules, which Workbox skips by default.
  globIgnores: [],
  // These are named for their content, so the page's own download of them will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|office|dev)\b/],
  swDest: join(dist, 'service-worker.js'),
  importScripts: ['/api-bypass.js'],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
})
await precompress(dist)
