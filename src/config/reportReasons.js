/** The reason codes that the app sends, in the order of the community rules. */
export const REPORT_REASON_ICONS = {
  abuse: 'hand-left-outline',
  spam: 'megaphone-outline',
  privacy: 'eye-off-outline',
  unsafe: 'flame-outline',
  other: 'ellipsis-horizontal',
};

export const REPORT_REASONS = Object.keys(REPORT_REASON_ICONS);
