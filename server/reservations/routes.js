export default async function reservationRoutes() {}
