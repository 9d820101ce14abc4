/* global document */
const REFRESH_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

const getElement = (id) => document.getElementById(id);
const availabilityFields = getElement('availability-form').elements;
const clockFields = getElement('clock-form').elements;
const weatherFields = getElement('weather-form').elements;
const renderedRowsByListId = new Map();
let serverTimeMs;

async function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(path, { method, headers, body: JSON.stringify(body) });
  const result = await response.json();
  if (!response.ok) throw new Error(result.detail);
  return result;
}

function showResult(message, { isError = false } = {}) {
  getElement('result').textContent = message;
  getElement('result').classList.toggle('error', isError);
}

const showError = (error) => showResult(error.message, { isError: true });

/** Returns `[YYYY-MM-DD, HH:mm:ss]` in Seoul. */
function splitSeoulTime(time) {
  return new Date(new Date(time).getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 19).split('T');
}

function formatSeoulTime(time) {
  return splitSeoulTime(time).join(' ').slice(5, 16);
}

function createRow({ title, details, label, onSelect }) {
  const row = getElement('row-template').content.cloneNode(true);
  row.querySelector('strong').textContent = title;
  row.querySelector('p').textContent = details.filter(Boolean).join(' · ');
  row.querySelector('.pill').textContent = label;
  row.querySelector('.pill').dataset.label = label;
  Object.assign(row.querySelector('button'), { hidden: !onSelect, onclick: onSelect });
  return row;
}

/** Leaves an unchanged list alone, which keeps its focus and text selection. */
function renderList(listId, rows) {
  if (renderedRowsByListId.get(listId) === JSON.stringify(rows)) return;
  renderedRowsByListId.set(listId, JSON.stringify(rows));
  getElement(listId).replaceChildren(...rows.map(createRow));
}

function setCampsiteOptions(campsites) {
  const options = campsites.map(({ id, name }) =>
    Object.assign(document.createElement('option'), { value: id, textContent: name }),
  );
  availabilityFields.campsiteId.replaceChildren(...options);
}

async function searchCampsites() {
  const query = encodeURIComponent(availabilityFields.query.value);
  const { items } = await sendRequest('GET', `/campsites?limit=100${query && `&query=${query}`}`);
  setCampsiteOptions(items.filter((campsite) => campsite.reservationUrl));
}

function selectAlert({ campsiteId, campsiteName, checkIn, nights, zone, freeZone }) {
  setCampsiteOptions([{ id: campsiteId, name: campsiteName }]);
  availabilityFields.query.value = campsiteName;
  availabilityFields.date.value = checkIn;
  availabilityFields.nights.value = nights;
  availabilityFields.zone.value = zone ?? freeZone ?? availabilityFields.zone.defaultValue;
  availabilityFields.freeCount.focus();
}

function toAlertRow(alert) {
  const { campsiteName, nickname, kind, checkIn, nights, zone, status } = alert;
  const row = { title: campsiteName, details: [nickname, kind], label: status };
  if (kind === 'opening') return row;
  const details = [nickname, checkIn, `${nights}-night stay`, zone ?? 'any zone'];
  return { ...row, details, onSelect: () => selectAlert(alert) };
}

function toDeferredPushRow(push) {
  return { ...toAlertRow(push), label: `due ${formatSeoulTime(push.sendAt)}`, onSelect: null };
}

function toSentPushRow({ title, body, userToken, sentAt }) {
  return { title, details: [body, `to ${userToken.slice(0, 16)}`], label: formatSeoulTime(sentAt) };
}

async function refreshStatus() {
  const [clock, alerts, deferredPushes, sentPushes] = await Promise.all(
    ['clock', 'alerts', 'deferred-pushes', 'pushes'].map((name) =>
      sendRequest('GET', `/dev/${name}`),
    ),
  );
  serverTimeMs = Date.parse(clock.currentTime);
  const [date, time] = splitSeoulTime(serverTimeMs);
  getElement('current-date').textContent = date;
  getElement('current-time').textContent = time;
  renderList('alerts', alerts.items.map(toAlertRow).reverse());
  renderList('deferred-pushes', deferredPushes.items.map(toDeferredPushRow));
  renderList('sent-pushes', sentPushes.items.map(toSentPushRow).reverse());
}

async function runPollCycle() {
  const { sentPushCount } = await sendRequest('POST', '/dev/poll');
  return `Poll cycle finished. Pushes sent: ${sentPushCount}.`;
}

async function setAvailability({ submitter }) {
  const { campsiteId, date, nights, zone, freeCount } = availabilityFields;
  for (let index = 0; index < nights.valueAsNumber; index += 1) {
    await sendRequest('PUT', '/dev/availability', {
      campsiteId: campsiteId.value,
      date: splitSeoulTime(date.valueAsNumber + index * DAY_MS)[0],
      zone: zone.value,
      freeCount: freeCount.valueAsNumber,
    });
  }
  return submitter.value === 'poll' ? runPollCycle() : 'Availability set.';
}

async function setClock(time) {
  const { currentTime } = await sendRequest('PUT', '/dev/clock', { currentTime: time });
  return `Clock set to ${formatSeoulTime(currentTime)}.`;
}

function advanceClock({ addMinutes, nextHour }) {
  const timeOfDayMs = (serverTimeMs + SEOUL_OFFSET_MS) % DAY_MS;
  const durationMs = addMinutes
    ? addMinutes * MINUTE_MS
    : (nextHour * HOUR_MS - timeOfDayMs + DAY_MS) % DAY_MS;
  return setClock(new Date(serverTimeMs + durationMs));
}

async function setWeather() {
  const readNumber = (field) => (field.value === '' ? null : field.valueAsNumber);
  await sendRequest('PUT', '/dev/weather', {
    windGust: readNumber(weatherFields.windGust),
    precipMmPerHour: readNumber(weatherFields.precipMmPerHour),
    isFailing: weatherFields.isFailing.checked,
  });
  return 'Weather set.';
}

/** `runAction` resolves to the message to show. */
function bindAction(element, eventName, runAction) {
  element.addEventListener(eventName, (event) => {
    event.preventDefault();
    runAction(event).then(showResult).then(refreshStatus).catch(showError);
  });
}

async function fillForms() {
  const [weather] = await Promise.all([
    sendRequest('GET', '/dev/weather'),
    refreshStatus(),
    searchCampsites(),
  ]);
  const [date, time] = splitSeoulTime(serverTimeMs);
  availabilityFields.date.value = date;
  clockFields.currentTime.value = `${date}T${time.slice(0, 5)}`;
  weatherFields.windGust.value = weather.windGust;
  weatherFields.precipMmPerHour.value = weather.precipMmPerHour;
  weatherFields.isFailing.checked = weather.isFailing;
}

bindAction(getElement('poll-button'), 'click', runPollCycle);
bindAction(getElement('availability-form'), 'submit', setAvailability);
bindAction(getElement('weather-form'), 'submit', setWeather);
bindAction(getElement('clock-form'), 'submit', () => setClock(clockFields.currentTime.value));
bindAction(getElement('real-time-button'), 'click', () => setClock(new Date()));
for (const button of document.querySelectorAll('[data-add-minutes], [data-next-hour]')) {
  bindAction(button, 'click', () => advanceClock(button.dataset));
}
availabilityFields.query.addEventListener('input', () => searchCampsites().catch(showError));

fillForms().catch(showError);
setInterval(() => refreshStatus().catch(showError), REFRESH_INTERVAL_MS);
