import { createTestCampsite } from '../support/factories';
import { createPage, listRequests, mockServer } from '../support/mockServer';
import { renderApp } from '../support/renderApp';

/** Answers each search with the campsites that `listResults(parameters)` returns. */
export function mockSearch(listResults) {
  mockServer.onGet('/campsites').reply(({ params }) => {
    const campsites = listResults(params);
    return [200, { ...createPage(campsites), totalCount: campsites.length }];
  });
}

export function getLastSearchParameters() {
  return listRequests('get', '/campsites').at(-1).params;
}

/** Launches the app on the detail screen of a campsite with `fields`, and returns the campsite. */
export async function openCampsite(fields, member) {
  const campsite = createTestCampsite(fields);
  mockServer.onGet(`/campsites/${campsite.id}`).reply(200, campsite);
  await renderApp({ path: `campsites/${campsite.id}`, member });
  return campsite;
}
