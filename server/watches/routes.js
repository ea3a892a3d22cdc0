export async function watchRoutes() {}
