import { i18n } from '../locales/i18n';

/** @param {import('../services/apiTypes').Author} author */
export function getAuthorName(author) {
  return author?.nickname ?? i18n.t('common.deletedUser');
}

/** Returns "Gapyeong, Gyeonggi" or "경기 가평군". */
export function formatCampsiteArea({ region, district, romanizedDistrict }) {
  const regionName = i18n.t(`attributes.regions.${region}`);
  return district
    ? i18n.t('attributes.area', { regionName, district, romanizedDistrict })
    : regionName;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinLabels(parts) {
  return parts.filter(Boolean).join(' · ');
}
