/**
 * Lets a client PATCH back what it read. A body with the thing's own id is
 * such an answer, so its fields that cannot be changed are left out.
 */
export function acceptWholeAnswers(app) {
  app.addHook("preValidation", async (request) => {
    const { method, body, params } = request;
    if (method !== "PATCH" || body.id !== params.id) return;
    const { body: change, response } = request.routeOptions.schema;
    for (const name of Object.keys(response[200].properties))
      if (!change.properties[name]) delete body[name];
  });
}
