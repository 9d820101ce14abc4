export function addCampsiteRoutes(router, { campsiteService }) {
  router.get('/campsites', async (request, response) => {
    response.json(await campsiteService.searchCampsites(request.query));
  });

  router.get('/campsites/:id', async (request, response) => {
    response.json(await campsiteService.getCampsite(request.params.id));
  });
}
