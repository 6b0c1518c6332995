import helmet from 'helmet'

// Built once. Fastify's plugin for it builds the policy anew for each request.
const setHeaders = helmet({
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The barcode decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // React Native Web and Mantine both write their styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
})

export function securityHeaders(app) {
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, done)
  )
}
