// Left alone, the decoder would load its WebAssembly from a public CDN.
const overrides = { locateFile: (name) => `/${name}` }

export async function prepareDecoder() {
  const { prepareZXingModule, purgeZXingModule } =
    await import('barcode-detector')
  try {
    await prepareZXingModule({ overrides, fireImmediately: true })
  } catch (failure) {
    // A failed download would otherwise be remembered until the page is reloaded.
    purgeZXingModule()
    throw failure
  }
}
