import { CATEGORY_ICONS } from '../../constants';
import { joinDetails } from '../../i18n/grammar';

export function getDrugIcon(drug) {
  return drug.defaultRateUnit ? 'water-outline' : CATEGORY_ICONS.medication;
}

export function formatDrugUnits(drug) {
  return joinDetails(drug.defaultUnit, drug.defaultRateUnit);
}
