import { getSeoulDate, toSeoulDateTime } from '../../utils/seoulTime.js';
import { addDays } from '../availability/availabilityRules.js';

/** Until this long after the opening, a push says that booking is open now. */
const JUST_OPENED_MS = 10 * 60_000;
/** A phone that is offline for longer does not receive the push. */
const TTL_SECONDS_BY_KIND = { vacancy: 30 * 60, opening: 6 * 60 * 60 };

const TEXTS_BY_LOCALE = {
  en: {
    dateFormat: 'EEE d MMM',
    dayNames: { yesterday: 'yesterday', today: 'today', tomorrow: 'tomorrow' },
    formatVacancy: ({ campsiteName, stay, freeZone, freeCount }) => ({
      title: `A spot opened at ${campsiteName}`,
      body: `${stay} · ${freeZone} · ${freeCount} ${freeCount === 1 ? 'spot' : 'spots'} free`,
    }),
    formatReminder: ({ campsiteName, day, time }) => ({
      title: `Get ready for ${campsiteName}`,
      body: `Booking opens ${day} at ${time}.`,
    }),
    formatOpening: ({ campsiteName, day, time, hasJustOpened }) => ({
      title: `Booking is open at ${campsiteName}`,
      body: hasJustOpened
        ? 'Booking just opened. Reserve now.'
        : `Booking opened ${day} at ${time}.`,
    }),
  },
  ko: {
    dateFormat: 'M월 d일 (EEE)',
    dayNames: { yesterday: '어제', today: '오늘', tomorrow: '내일' },
    formatVacancy: ({ campsiteName, stay, freeZone, freeCount }) => ({
      title: `${campsiteName}에 빈자리가 났어요`,
      body: `${stay} · ${freeZone} · ${freeCount}자리`,
    }),
    formatReminder: ({ campsiteName, day, time }) => ({
      title: `${campsiteName} 예약을 준비하세요`,
      body: `${day} ${time}에 예약이 열려요.`,
    }),
    formatOpening: ({ campsiteName, day, time, hasJustOpened }) => ({
      title: `${campsiteName} 예약이 열렸어요`,
      body: hasJustOpened
        ? '방금 예약이 열렸어요. 지금 예약하세요.'
        : `${day} ${time}에 예약이 열렸어요.`,
    }),
  },
};

function formatDate(date, locale) {
  const { dateFormat } = TEXTS_BY_LOCALE[locale];
  return toSeoulDateTime(new Date(date)).toFormat(dateFormat, { locale });
}

function formatDayName(date, currentDate, locale) {
  const { dayNames } = TEXTS_BY_LOCALE[locale];
  if (date === currentDate) return dayNames.today;
  if (date === addDays(currentDate, 1)) return dayNames.tomorrow;
  if (date === addDays(currentDate, -1)) return dayNames.yesterday;
  return formatDate(date, locale);
}

function createVacancyText(notification, locale) {
  const { checkIn, nights } = notification;
  const stay = `${formatDate(checkIn, locale)} – ${formatDate(addDays(checkIn, nights), locale)}`;
  return TEXTS_BY_LOCALE[locale].formatVacancy({ ...notification, stay });
}

function createOpeningText({ campsiteName, opensAt }, locale, currentTime) {
  const { formatReminder, formatOpening } = TEXTS_BY_LOCALE[locale];
  const values = {
    campsiteName,
    day: formatDayName(getSeoulDate(opensAt), getSeoulDate(currentTime), locale),
    time: toSeoulDateTime(opensAt).toFormat('HH:mm'),
    hasJustOpened: currentTime - opensAt < JUST_OPENED_MS,
  };
  return currentTime < opensAt ? formatReminder(values) : formatOpening(values);
}

/** Returns `{ title, body }`, worded for `currentTime`, which is late for a deferred push. */
export function createPushText(notification, locale, currentTime) {
  return notification.kind === 'vacancy'
    ? createVacancyText(notification, locale)
    : createOpeningText(notification, locale, currentTime);
}

/** Returns the fourth argument of PushSender.send. The app names its Android channels by kind. */
export function createPushOptions({ alertId, campsiteId, kind }, platform) {
  return {
    platform,
    data: { campsiteId, alertId },
    collapseKey: alertId,
    channelId: kind,
    ttlSeconds: TTL_SECONDS_BY_KIND[kind],
  };
}
