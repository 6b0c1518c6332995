export default async function curesRoutes() {}
