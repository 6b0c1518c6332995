export async function seedCounts() {}
