export default async function auditRoutes() {}
