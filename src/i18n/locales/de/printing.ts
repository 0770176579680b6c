export const printing = {
  title: 'Drucken',
  action: 'Drucken',
  printHandover: 'Übergabe drucken',
  openWithStatus_zero: 'Drucken, {{status}}',
  openWithStatus_one:
    'Drucken, {{status}}, {{count, number}} Druckauftrag wartet',
  openWithStatus_other:
    'Drucken, {{status}}, {{count, number}} Druckaufträge warten',
  templates: {
    handover: 'Übergabe',
    temperatureLog: 'Temperaturen',
  },
  preview: 'Druckvorschau',
  stop: 'Stopp',
  unit: 'Auflieger oder Container',
  period: 'Zeitraum',
  periods: {
    sixHours: 'Letzte 6 Stunden',
    day: 'Letzte 24 Stunden',
    sinceLoading: 'Seit dem Beladen',
    sinceAttached: 'Seit dem Aufnehmen',
    week: 'Letzte 7 Tage',
  },
  periodStart: 'Ab {{time}}',
  incompleteLog:
    'Nicht alle Messwerte wurden geladen. Das steht auch auf dem Ausdruck.',
  noStops: {
    title: 'Kein Stopp für eine Übergabe',
    text: 'Ein Übergabeprotokoll gehört zu einem Stopp. Starte zuerst eine Tour.',
  },
  noUnitsText:
    'Nimm einen Auflieger oder Container auf, um sein Temperaturprotokoll zu drucken.',
  printed: 'An den Drucker gesendet',
  failures: {
    unavailable: {
      title: 'Drucker nicht erreichbar',
      text: 'Der Druckauftrag bleibt erhalten. Schalte den Drucker ein und hol ihn in die Nähe.',
    },
    interrupted: {
      title: 'Druck abgebrochen',
      text: 'Der Druckauftrag bleibt erhalten. Prüfe Papier und Akku.',
    },
  },
  recovered: {
    title: 'Der Drucker ist wieder da',
    text: 'Der Druckauftrag wartet. Tippe zum Drucken auf „Noch mal“.',
  },
  retry: 'Noch mal',
  discard: {
    action: 'Verwerfen',
    title: 'Druckauftrag verwerfen?',
    text: 'Nur der Ausdruck entfällt. Alles Erfasste bleibt gespeichert.',
    confirm: 'Ja, verwerfen',
  },
};
