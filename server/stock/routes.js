export default async function stockRoutes() {}
