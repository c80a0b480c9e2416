export const CATEGORY_ICONS = {
  procedure: 'bandage-outline',
  intervention: 'hand-left-outline',
  event: 'flag-outline',
  medication: 'medkit-outline',
  cpr: 'heart-outline',
};
