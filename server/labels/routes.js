export default async function labelsRoutes() {}
