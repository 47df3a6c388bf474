export default async function sharingRoutes() {}
