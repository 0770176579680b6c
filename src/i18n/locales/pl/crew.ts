export const crew = {
  title: 'Załoga',
  driver: 'Kierowca',
  coDriver: 'Zmiennik',
  active: 'Aktywny',
  expired:
    'Wylogowano: {{expiredName}}. Wszystko zapisuje się teraz na konto: {{activeName}}.',
  add: {
    title: 'Dodaj zmiennika',
    detail: 'Potrzebny do zmiany kierowcy',
    intro:
      'Zmiennik loguje się tu raz. Potem możecie się zmieniać w każdej chwili, także bez zasięgu.',
    done: '{{name}} jedzie jako zmiennik',
  },
  change: {
    title: 'Zmiana kierowcy',
    text: 'Kierownicę przejmuje {{incomingName}}. Co teraz robi {{outgoingName}}?',
    states: {
      rest: 'Ma wolne',
      availability: 'Na fotelu pasażera',
    },
    confirm: 'Zmień',
    done: 'Teraz prowadzi {{name}}',
  },
  remove: {
    action: 'Wyloguj zmiennika',
    title: '{{name}} – wylogować?',
    text: 'Twoje konto pozostaje zalogowane i obowiązują Cię zasady jazdy w pojedynkę.',
    openState: 'Aktywność zmiennika nadal trwa: {{state}}.',
    setRest: 'Ustaw odpoczynek',
    unsent_one:
      'Nie wysłano jeszcze {{count, number}} wpisu zmiennika. Wyśle się, gdy zmiennik znów się tu zaloguje.',
    unsent_few:
      'Nie wysłano jeszcze {{count, number}} wpisów zmiennika. Wyślą się, gdy zmiennik znów się tu zaloguje.',
    unsent_many:
      'Nie wysłano jeszcze {{count, number}} wpisów zmiennika. Wyślą się, gdy zmiennik znów się tu zaloguje.',
    unsent_other:
      'Nie wysłano jeszcze {{count, number}} wpisu zmiennika. Wyślą się, gdy zmiennik znów się tu zaloguje.',
  },
};
