/** Does the work of the alert jobs at once, also for campsites already checked in this cycle. */
export async function runPollCycle({ database, alertService }) {
  await database('vacancyChecks').delete();
  const campsiteIds = await alertService.listDueCampsiteIds();
  await Promise.all(campsiteIds.map((campsiteId) => alertService.checkCampsite(campsiteId)));
  await alertService.processDueAlerts();
}
