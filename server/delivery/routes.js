export async function deliveryRoutes() {}
