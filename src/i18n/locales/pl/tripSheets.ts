export const tripSheets = {
  title: 'Karty drogowe',
  sheet: 'Karta drogowa',
  distance: '{{distance, number}} km',
  distanceUnit: 'km',
  save: 'Zapisz',
  saved: 'Stan licznika zapisany',
  send: 'Wyślij',
  sending: 'Karta drogowa jest wysyłana',
  sendingLater: 'Zapisano. Wyśle się, gdy wróci zasięg.',
  accepted: 'Dyspozytor zatwierdził tę kartę. Sumy są ostateczne.',
  changedAfterAcceptance:
    'Ten dzień zmieniono po zatwierdzeniu. Zatwierdzone sumy zostają bez zmian.',
  undelivered: {
    text: 'Ta karta nie dotarła do dyspozytora.',
    action: 'Szczegóły',
  },
  statuses: {
    draft: 'Szkic',
    restDay: 'Dzień wolny',
    notSent: 'Niewysłana',
    queued: 'W kolejce',
    failed: 'Błąd wysyłania',
    rejected: 'Odrzucona',
    sent: 'Wysłana',
    accepted: 'Zatwierdzona',
  },
  week: {
    current: 'Ten tydzień',
    previous: 'Zeszły tydzień',
    numbered: 'Tydzień {{number}}',
    driving: '{{duration}} jazdy',
  },
  empty: {
    title: 'Nie ma jeszcze kart drogowych',
    text: 'Karta każdego dnia powstaje z Twoich aktywności.',
    action: 'Ustaw aktywność',
  },
  odometer: {
    start: 'Km na starcie',
    end: 'Km na końcu',
    prefilled: 'Ostatni znany stan',
    errors: {
      negative: 'Nie może być niższy niż na początku.',
      implausible: 'To ponad {{maximum, number}} km w jeden dzień.',
    },
  },
  timeline: {
    title: 'Przebieg dnia',
    companyTime: 'W strefie czasowej firmy',
    emptyTitle: 'Nic nie zapisano',
    emptyText: 'Tego dnia nie ustawiono żadnej aktywności.',
  },
};
