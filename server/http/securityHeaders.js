import helmet from 'helmet'

// Built once. Fastify's plugin for it builds the policy anew for each request.
const forPages = helmet({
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

// An answer is never a page, and on a bare 304 the headers are all that a phone pays for.
const forAnswers = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
})

export function securityHeaders(app) {
  app.addHook('onRequest', (request, reply, done) => {
    const setHeaders = request.url.startsWith('/api/') ? forAnswers : forPages
    setHeaders(request.raw, reply.raw, done)
  })
}
