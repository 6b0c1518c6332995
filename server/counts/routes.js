export default async function countsRoutes() {}
