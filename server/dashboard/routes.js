export default async function dashboardRoutes() {}
