export const settings = {
  title: 'Ustawienia',
  device: 'To urządzenie',
  language: {
    title: 'Język',
    automatic: 'Automatycznie',
    automaticDetail: 'Jak w urządzeniu',
  },
  location: {
    title: 'Lokalizacja',
    granted: 'Dodawana do Twoich wpisów',
    requestable: 'Wyłączona · dotknij, aby zezwolić',
    blocked: 'Wyłączona · dotknij, aby włączyć w ustawieniach',
    unavailable: 'Wyłączona lub niedostępna w urządzeniu',
  },
  appearance: {
    title: 'Wygląd',
    night: 'Noc',
    day: 'Dzień',
    automatic: 'Automatycznie',
    automaticDetail: 'Jak w urządzeniu',
  },
};
