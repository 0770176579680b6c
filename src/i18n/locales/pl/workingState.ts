export const workingState = {
  title: 'Aktywność',
  states: {
    driving: 'Jazda',
    other_work: 'Inna praca',
    availability: 'Dyspozycja',
    rest: 'Odpoczynek',
  },
  shortStates: {
    driving: 'Jazda',
    other_work: 'Praca',
    availability: 'Dysp.',
    rest: 'Pauza',
  },
  stateSince: {
    driving: 'Jazda od {{time}}',
    other_work: 'Inna praca od {{time}}',
    availability: 'Dyspozycyjność od {{time}}',
    rest: 'Odpoczynek od {{time}}',
  },
  since: 'od {{time}}',
  totalToday: '{{duration}} dziś',
  breakIn: 'Przerwa za {{duration}}',
  breakDue: 'Czas na przerwę',
  manual: 'Ręcznie',
  showMore: 'Pokaż więcej',
  tachographMismatch:
    'Tachograf ostatnio pokazał: {{state}}. To się liczy, dopóki znów nie ustawisz aktywności.',
  none: {
    title: 'Brak aktywności',
    text: 'Wybierz, co teraz robisz.',
  },
  earlier: {
    title: 'Wcześniej dzisiaj',
    emptyTitle: 'Jeszcze nic',
    emptyText: 'Tu pojawi się każda zakończona aktywność.',
  },
  chart: {
    summary:
      'Wykres dnia. Jazda {{driving}}, inna praca {{work}}, dyspozycyjność {{availability}}, odpoczynek {{rest}}.',
    showDetail: 'Pokaż szczegóły aktywności',
  },
  record: {
    title: 'Wpis manualny',
    add: 'Dodaj wpis manualny',
    start: 'Początek',
    end: 'Koniec',
    duration: 'Trwa {{duration}}',
    note: 'Notatka',
    notePlaceholder: 'Opcjonalnie',
    replaces: 'Ten wpis zastąpi',
    sentSheet:
      'Karta drogowa z tego dnia jest już wysłana. Po zapisaniu wyślij ją ponownie.',
    acceptedSheet:
      'Dyspozytor zatwierdził ten dzień. Sumy się nie zmienią, ale dyspozytor zobaczy Twoją zmianę.',
    save: 'Zapisz wpis',
    saved: 'Wpis zapisany',
    errors: {
      reversed: 'Koniec musi być po początku.',
      future: 'Koniec nie może być w przyszłości.',
      tooOld:
        'Możesz dodawać wpisy z ostatnich {{dayCount}} dni. O starsze zapytaj dyspozytora.',
    },
  },
};
