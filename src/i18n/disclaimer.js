export default {
  tagline: 'Tap it now. Chart it later.',
  accept: 'I understand',
  statements: {
    trackingAid: {
      title: 'A tracking aid',
      body: 'Callstamp does not replace your official patient care documentation.',
    },
    noIdentifiers: {
      title: 'No patient identifiers',
      body:
        'It is not built to health-privacy standards. Do not enter patient-identifiable ' +
        'information such as names, birth dates or record numbers.',
    },
    localData: {
      title: 'Stays on your device',
      body: 'No account, and no data collected. Only a summary that you print or share leaves it.',
    },
  },
};
