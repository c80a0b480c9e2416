import { TONE_COLORS } from '../colors';

const { amber, green, red } = TONE_COLORS;

/** The choices of "Pick from common buttons", by group, as arguments of createButton. */
export const COMMON_BUTTON_GROUPS = {
  transport: [
    { label: 'Dispatched', category: 'event', color: amber },
    { label: 'En route', category: 'event', color: amber },
    { label: 'Lift off', category: 'event', color: amber },
    { label: 'Landed', category: 'event', color: amber },
    { label: 'On scene', category: 'event', color: amber },
    { label: 'Patient contact', category: 'event' },
    { label: 'Patient loaded', category: 'event' },
    { label: 'Departed scene', category: 'event', color: amber },
    { label: 'At destination', category: 'event', color: amber },
    { label: 'Transfer of care', category: 'event', color: green },
  ],
  airway: [
    { label: 'Oxygen', category: 'intervention' },
    { label: 'Suction', category: 'intervention' },
    { label: 'BVM ventilation', category: 'intervention' },
    { label: 'CPAP / BiPAP', category: 'intervention' },
    { label: 'Intubation', category: 'procedure' },
    { label: 'Tube confirmed', category: 'event' },
    { label: 'Supraglottic airway', category: 'procedure' },
    { label: 'Surgical airway', category: 'procedure' },
    { label: 'Vent started', category: 'intervention' },
    { label: 'Vent change', category: 'intervention' },
  ],
  circulation: [
    { label: 'IV access', category: 'procedure' },
    { label: 'IO access', category: 'procedure' },
    { label: 'Arterial line', category: 'procedure' },
    { label: 'Central line', category: 'procedure' },
    { label: 'Fluids started', category: 'intervention' },
    { label: 'Blood started', category: 'intervention', color: red },
    { label: 'Cardioversion', category: 'procedure' },
    { label: 'Pacing', category: 'procedure' },
    { label: 'Mechanical CPR', category: 'cpr' },
  ],
  trauma: [
    { label: 'Tourniquet', category: 'procedure', color: red },
    { label: 'Wound packing', category: 'procedure' },
    { label: 'Pelvic binder', category: 'procedure' },
    { label: 'Needle decomp', category: 'procedure' },
    { label: 'Finger thoracostomy', category: 'procedure' },
    { label: 'Chest tube', category: 'procedure' },
    { label: 'Cervical collar', category: 'intervention' },
    { label: 'Splint', category: 'intervention' },
  ],
  assessment: [
    { label: 'Vitals', category: 'event' },
    { label: '12-lead ECG', category: 'procedure' },
    { label: 'Glucose check', category: 'procedure' },
    { label: 'Ultrasound', category: 'procedure' },
    { label: 'Neuro check', category: 'event' },
    { label: 'Medical control', category: 'event' },
    { label: 'Radio report', category: 'event' },
  ],
};
