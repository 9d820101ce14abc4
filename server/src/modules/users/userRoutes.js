import { requireSignIn } from '../../middleware/authentication.js';

export function addUserRoutes(router, { userService }) {
  router.get('/me', requireSignIn, (request, response) => {
    response.json(request.user);
  });

  router.patch('/me', requireSignIn, async (request, response) => {
    response.json(await userService.updateProfile(request.user.id, request.body));
  });
}
