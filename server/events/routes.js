export default async function eventsRoutes() {}
