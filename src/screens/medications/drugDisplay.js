import { CATEGORY_ICONS } from '../../constants';
import { joinDetails } from '../../i18n/grammar';

const MAX_SINGLE_LINE_NAME_LENGTH = 20;

export function isLongName(drugName) {
  return drugName.length > MAX_SINGLE_LINE_NAME_LENGTH;
}

export function getDrugIcon(drug) {
  return drug.defaultRateUnit ? 'water-outline' : CATEGORY_ICONS.medication;
}

export function formatDrugUnits(drug) {
  return joinDetails(drug.defaultUnit, drug.defaultRateUnit);
}
