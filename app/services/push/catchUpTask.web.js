// A browser runs nothing for a page that is closed.
export function defineCatchUp() {}
export async function scheduleCatchUp() {}
