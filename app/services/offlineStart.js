// An installed app already holds all of its own files.
export function prepareOfflineStart() {}
