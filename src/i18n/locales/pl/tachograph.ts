export const tachograph = {
  title: 'Tachograf',
  advisory: 'Te dane są orientacyjne. Wiążący jest zawsze zapis tachografu.',
  crewRules: 'Obowiązują zasady dla załogi kilkuosobowej.',
  shortHistory:
    'Dane nie obejmują całego zeszłego tygodnia, więc możesz mieć mniej czasu, niż tu widać.',
  fraction: '{{part}} z {{total}}',
  sources: {
    tachograph: 'Tachograf, stan na {{time}}',
    states: 'Z Twoich aktywności',
    name: 'Źródło: {{source}}',
  },
  empty: {
    title: 'Brak danych z tachografu',
    text: 'Dopóki nie dotrą, czasy liczą się z aktywności, które ustawiasz.',
    action: 'Sprawdź',
  },
  stale: {
    title: 'Dane sprzed {{age}}',
    counting: 'Twój czas liczy się teraz jako „{{state}}”.',
    notCounting: 'Nic się nie liczy, dopóki nie ustawisz aktywności.',
    action: 'Ustaw',
  },
  gap: {
    text: 'Brak zapisu od {{start}} do {{end}}. Ten czas liczy się jako odpoczynek.',
    action: 'Uzupełnij',
  },
  rings: {
    break: 'Do przerwy',
    daily: 'Jeszcze dziś',
    weekly: 'W tygodniu',
    summary:
      'Pozostały czas prowadzenia: {{untilBreak}} do przerwy, {{daily}} dziś, {{weekly}} w tym tygodniu',
    unknown: 'Pozostały czas prowadzenia: jeszcze nieznany',
  },
  chart: {
    today: 'Dziś, {{day}}',
    previousDay: 'Poprzedni dzień',
    nextDay: 'Następny dzień',
    previousActivity: 'Poprzednia aktywność',
    nextActivity: 'Następna aktywność',
    gap: 'Brak danych',
    emptyDay: 'Tego dnia nic nie zapisano.',
  },
  driving: {
    title: 'Czas prowadzenia pojazdu',
    daily: 'Od odpoczynku dziennego',
    weekly: 'W tym tygodniu',
    fortnight: 'Dwa tygodnie',
    extensions: 'Pozostałe wydłużenia do 10 h',
  },
  rest: {
    title: 'Przerwy i odpoczynek',
    permittedDriving: 'Przerwa lub odpoczynek za',
    nextBreak: 'Przerwa musi trwać',
    dailyDeadline: 'Zacznij odpoczynek dzienny do',
    shortDeadline: 'Lub skrócony (9 h) do',
    reductions: 'Pozostałe skrócone odpoczynki',
    weeklyDeadline: 'Zacznij odpoczynek tygodniowy do',
    weeklyLength: 'Najkrótszy odpoczynek tygodniowy',
    compensation: 'Odbierz {{duration}} rekompensaty do',
  },
  work: {
    title: 'Czas pracy',
    continuous: 'Od ostatniej przerwy',
    weekly: 'Praca w tym tygodniu',
    owedBreak: 'Przerwa do odebrania na tej zmianie',
  },
  warnings: {
    break: {
      title_one: 'Przerwa za minutę',
      title_few: 'Przerwa za {{count, number}} minuty',
      title_many: 'Przerwa za {{count, number}} minut',
      title_other: 'Przerwa za {{count, number}} minuty',
      text: 'Poszukaj miejsca na postój.',
    },
    breakNow: {
      title: 'Czas na przerwę',
      text: 'Masz za sobą cztery i pół godziny jazdy.',
    },
    daily: {
      title: 'Dzienny czas prowadzenia wykorzystany',
      text: 'Od odpoczynku dziennego masz za sobą dziewięć godzin jazdy.',
    },
    weekly: {
      title: 'Tygodniowy czas prowadzenia wykorzystany',
      text: 'W tym tygodniu masz za sobą 56 godzin jazdy.',
    },
  },
};
