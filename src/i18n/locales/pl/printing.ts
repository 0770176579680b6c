export const printing = {
  title: 'Drukowanie',
  action: 'Drukuj',
  printHandover: 'Drukuj protokół',
  openWithStatus_zero: 'Drukowanie, {{status}}',
  openWithStatus_one: 'Drukowanie, {{status}}, {{count, number}} wydruk czeka',
  openWithStatus_few:
    'Drukowanie, {{status}}, {{count, number}} wydruki czekają',
  openWithStatus_many:
    'Drukowanie, {{status}}, {{count, number}} wydruków czeka',
  openWithStatus_other:
    'Drukowanie, {{status}}, {{count, number}} wydruku czeka',
  templates: {
    handover: 'Przekazanie',
    temperatureLog: 'Temperatury',
  },
  preview: 'Podgląd wydruku',
  stop: 'Punkt',
  unit: 'Naczepa lub kontener',
  period: 'Okres',
  periods: {
    sixHours: 'Ostatnie 6 godzin',
    day: 'Ostatnie 24 godziny',
    sinceLoading: 'Od załadunku',
    sinceAttached: 'Od podpięcia',
    week: 'Ostatnie 7 dni',
  },
  periodStart: 'Od {{time}}',
  incompleteLog:
    'Nie udało się wczytać wszystkich odczytów. Wydruk o tym informuje.',
  noStops: {
    title: 'Brak punktu do przekazania',
    text: 'Protokół przekazania dotyczy punktu trasy. Najpierw rozpocznij trasę.',
  },
  noUnitsText:
    'Podepnij naczepę lub kontener, aby wydrukować raport temperatur.',
  printed: 'Wysłano do drukarki',
  failures: {
    unavailable: {
      title: 'Drukarka niedostępna',
      text: 'Wydruk czeka. Włącz drukarkę i trzymaj ją blisko.',
    },
    interrupted: {
      title: 'Drukowanie przerwane',
      text: 'Wydruk czeka. Sprawdź papier i baterię.',
    },
  },
  recovered: {
    title: 'Drukarka znów działa',
    text: 'Wydruk czeka. Dotknij „Ponów”, aby drukować.',
  },
  retry: 'Ponów',
  discard: {
    action: 'Usuń',
    title: 'Usunąć ten wydruk?',
    text: 'Znika tylko wydruk. Wszystkie zapisane dane zostają.',
    confirm: 'Usuń wydruk',
  },
};
