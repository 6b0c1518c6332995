// A phone's camera module brings its own decoder.
export async function prepareDecoder() {}
