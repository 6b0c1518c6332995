export default async function leaveRoutes() {}
