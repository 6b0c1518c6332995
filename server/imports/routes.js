export default async function importsRoutes() {}
