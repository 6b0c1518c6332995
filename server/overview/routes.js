export default async function overviewRoutes() {}
