import { sendEncodedJson } from '../../utils/encodedJson.js';

export function addAvailabilityRoutes(router, { availabilityService }) {
  router.get('/campsites/:id/vacancy-support', async (request, response) => {
    const isSupported = await availabilityService.isCampsiteSupported(request.params.id);
    response.json({ isSupported });
  });

  router.get('/campsites/:id/availability', async (request, response) => {
    const calendar = await availabilityService.getEncodedCalendar(request.params.id);
    sendEncodedJson(request, response, calendar);
  });
}
