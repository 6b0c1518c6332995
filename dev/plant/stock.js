export async function seedStock() {}
