// An installed app has no page around it, and already holds all of its own files.
export function setUpWebPage() {}
