// Left alone, the decoder would load its WebAssembly from a public CDN.
const overrides = { locateFile: (name) => `/${name}` }

export async function prepareDecoder() {
  const { prepareZXingModule } = await import('barcode-detector')
  prepareZXingModule({ overrides })
}
