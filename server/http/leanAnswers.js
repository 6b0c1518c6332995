import { hash } from 'node:crypto'
import compress from '@fastify/compress'
import etag from '@fastify/etag'

const digest = (body) => hash('sha1', body, 'base64url')

export const etagOf = (body) => `W/"${digest(body)}"`

// For poor Wi-Fi: an answer that the caller already has is a bare 304, and a long one is compressed.
export async function leanAnswers(app) {
  await app.register(etag, { hashFn: digest, weak: true })
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
  })
}
