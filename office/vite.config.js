import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'

export default {
  base: '/office/',
  plugins: [react()],
  resolve: {
    alias: { '#rules': fileURLToPath(new URL('../rules', import.meta.url)) },
  },
  // The server's content security policy allows no inlined font.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
  server: { proxy: { '/api': 'http://localhost:8080' } },
}
