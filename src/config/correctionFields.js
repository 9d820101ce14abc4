/** The parts of a campsite record that a correction can name. */
export const CORRECTION_FIELD_ICONS = {
  amenities: 'flash-outline',
  floorTypes: 'layers-outline',
  locationTypes: 'trail-sign-outline',
  isOutdoor: 'bonfire-outline',
  reservationUrl: 'link-outline',
  reservationOpensAt: 'calendar-outline',
  closure: 'remove-circle-outline',
  photos: 'images-outline',
  socialLinks: 'play-circle-outline',
  name: 'pricetag-outline',
  description: 'document-text-outline',
  address: 'location-outline',
  position: 'map-outline',
  phone: 'call-outline',
  other: 'ellipsis-horizontal',
};

export const CORRECTION_FIELDS = Object.keys(CORRECTION_FIELD_ICONS);

/** The fields that have a value and an editor. */
export const EDITABLE_FIELDS = CORRECTION_FIELDS.filter((field) => field !== 'other');
