export const advice = {
  stopBy: {
    break: 'Najpóźniej {{time}}: przerwa {{duration}}',
    dailyRest: 'Najpóźniej {{time}}: odpoczynek dzienny',
    extendedDriving: 'Najpóźniej {{time}}: koniec 10 h jazdy',
    shortDailyRest: 'Najpóźniej {{time}}: odpoczynek 9 h',
    weeklyLimit: 'Najpóźniej {{time}}: limit tygodniowy',
    weeklyRest: 'Najpóźniej {{time}}: odpoczynek tygodniowy',
  },
  stopNow: {
    break: 'Stań teraz: przerwa {{duration}}',
    dailyRest: 'Stań teraz: odpoczynek dzienny',
    extendedDriving: 'Stań teraz: koniec 10 h jazdy',
    shortDailyRest: 'Stań teraz: odpoczynek 9 h',
    weeklyLimit: 'Stań teraz: limit tygodniowy',
    weeklyRest: 'Stań teraz: odpoczynek tygodniowy',
  },
  warnings: {
    text: 'Zaplanuj postój.',
    workBreak_zero: 'Czas na przerwę w pracy',
    workBreak_one: 'Przerwa w pracy za minutę',
    workBreak_few: 'Przerwa w pracy za {{count, number}} minuty',
    workBreak_many: 'Przerwa w pracy za {{count, number}} minut',
    workBreak_other: 'Przerwa w pracy za {{count, number}} minuty',
    dailyLimit_zero: 'Dzienny czas prowadzenia wykorzystany',
    dailyLimit_one: 'Koniec dziennego czasu prowadzenia za minutę',
    dailyLimit_few:
      'Koniec dziennego czasu prowadzenia za {{count, number}} minuty',
    dailyLimit_many:
      'Koniec dziennego czasu prowadzenia za {{count, number}} minut',
    dailyLimit_other:
      'Koniec dziennego czasu prowadzenia za {{count, number}} minuty',
    dailyRest_zero: 'Czas na odpoczynek dzienny',
    dailyRest_one: 'Odpoczynek dzienny za minutę',
    dailyRest_few: 'Odpoczynek dzienny za {{count, number}} minuty',
    dailyRest_many: 'Odpoczynek dzienny za {{count, number}} minut',
    dailyRest_other: 'Odpoczynek dzienny za {{count, number}} minuty',
    weeklyLimit_zero: 'Limit tygodniowy wykorzystany',
    weeklyLimit_one: 'Limit tygodniowy za minutę',
    weeklyLimit_few: 'Limit tygodniowy za {{count, number}} minuty',
    weeklyLimit_many: 'Limit tygodniowy za {{count, number}} minut',
    weeklyLimit_other: 'Limit tygodniowy za {{count, number}} minuty',
    weeklyRest_zero: 'Czas na odpoczynek tygodniowy',
    weeklyRest_one: 'Odpoczynek tygodniowy za minutę',
    weeklyRest_few: 'Odpoczynek tygodniowy za {{count, number}} minuty',
    weeklyRest_many: 'Odpoczynek tygodniowy za {{count, number}} minut',
    weeklyRest_other: 'Odpoczynek tygodniowy za {{count, number}} minuty',
  },
  rest: {
    nextBreak: '{{duration}} przerwy o {{time}}',
    nextRest: '{{duration}} pauzy o {{time}}',
    complete: 'Odpoczynek zaliczony',
    leaveFrom: 'Wyjazd od {{time}}',
    leaveNow: 'Możesz jechać',
    finishedTitle: 'Koniec przerwy',
    finishedText: 'Możesz jechać dalej.',
    mute: {
      label: 'Idę spać: nie ogłaszaj końca przerwy',
      saved: 'Koniec tej przerwy Cię nie obudzi',
    },
    unmute: {
      label: 'Ogłoś koniec przerwy',
      saved: 'Koniec tej przerwy zostanie ogłoszony',
    },
  },
  endRest: {
    breakPart_one: 'Brakuje minuty do 15-minutowej przerwy',
    breakPart_few: 'Brakuje {{count, number}} minut do 15-minutowej przerwy',
    breakPart_many: 'Brakuje {{count, number}} minut do 15-minutowej przerwy',
    breakPart_other: 'Brakuje {{count, number}} minuty do 15-minutowej przerwy',
    workBreak_one: 'Brakuje minuty do pełnej przerwy w pracy',
    workBreak_few: 'Brakuje {{count, number}} minut do pełnej przerwy w pracy',
    workBreak_many: 'Brakuje {{count, number}} minut do pełnej przerwy w pracy',
    workBreak_other:
      'Brakuje {{count, number}} minuty do pełnej przerwy w pracy',
    fullBreak_one: 'Brakuje minuty do pełnej przerwy',
    fullBreak_few: 'Brakuje {{count, number}} minut do pełnej przerwy',
    fullBreak_many: 'Brakuje {{count, number}} minut do pełnej przerwy',
    fullBreak_other: 'Brakuje {{count, number}} minuty do pełnej przerwy',
    reducedDailyRest_one: 'Brakuje minuty do 9 godzin odpoczynku',
    reducedDailyRest_few:
      'Brakuje {{count, number}} minut do 9 godzin odpoczynku',
    reducedDailyRest_many:
      'Brakuje {{count, number}} minut do 9 godzin odpoczynku',
    reducedDailyRest_other:
      'Brakuje {{count, number}} minuty do 9 godzin odpoczynku',
    dailyRest_one: 'Brakuje minuty do pełnego odpoczynku dziennego',
    dailyRest_few:
      'Brakuje {{count, number}} minut do pełnego odpoczynku dziennego',
    dailyRest_many:
      'Brakuje {{count, number}} minut do pełnego odpoczynku dziennego',
    dailyRest_other:
      'Brakuje {{count, number}} minuty do pełnego odpoczynku dziennego',
    reducedWeeklyRest_one: 'Brakuje minuty do 24 godzin odpoczynku',
    reducedWeeklyRest_few:
      'Brakuje {{count, number}} minut do 24 godzin odpoczynku',
    reducedWeeklyRest_many:
      'Brakuje {{count, number}} minut do 24 godzin odpoczynku',
    reducedWeeklyRest_other:
      'Brakuje {{count, number}} minuty do 24 godzin odpoczynku',
    weeklyRest_one: 'Brakuje minuty do pełnego odpoczynku tygodniowego',
    weeklyRest_few:
      'Brakuje {{count, number}} minut do pełnego odpoczynku tygodniowego',
    weeklyRest_many:
      'Brakuje {{count, number}} minut do pełnego odpoczynku tygodniowego',
    weeklyRest_other:
      'Brakuje {{count, number}} minuty do pełnego odpoczynku tygodniowego',
    text: 'Odpoczywaj do {{time}}, aby ten czas się liczył.',
    keepResting: 'Odpoczywaj',
    confirm: 'Zakończ',
  },
  arrival: {
    estimate: 'Ok. {{time}}',
    estimateLocal: 'Ok. {{time}} czasu lokalnego',
    onTime: 'Na czas',
    tight: 'Na styk',
    late: '{{duration}} po czasie',
    includedRest: 'W tym {{duration}} pauzy',
    tellDispatch: 'Powiadom',
    message: 'Spóźnię się: {{stop}}. Przewidywany przyjazd: {{day}}, {{time}}.',
    messageLocal:
      'Spóźnię się: {{stop}}. Przewidywany przyjazd: {{day}}, {{time}} czasu lokalnego.',
  },
  onSite: {
    label: 'Czas na miejscu',
    timer: 'Na miejscu: {{duration}}',
  },
  temperature: {
    deviations: {
      tooWarm: 'Za ciepło',
      tooCold: 'Za zimno',
    },
    alarms: {
      tooWarm: 'Za ciepło w {{number}}',
      tooCold: 'Za zimno w {{number}}',
      silent: 'Brak temperatury z {{number}}',
    },
    readingText: '{{celsius}} o {{time}}. Zadana: {{range}}.',
    silentText: 'Brak odczytów od {{time}}. Sprawdź agregat.',
    offlineText: 'Brak połączenia. Sprawdź wyświetlacz agregatu.',
    outOfRange: 'Poza zakresem',
    excursionNote_zero: 'Bez przekroczeń.',
    excursionNote_one: '{{count, number}} przekroczenie, {{duration}}.',
    excursionNote_few: '{{count, number}} przekroczenia, łącznie {{duration}}.',
    excursionNote_many: '{{count, number}} przekroczeń, łącznie {{duration}}.',
    excursionNote_other:
      '{{count, number}} przekroczenia, łącznie {{duration}}.',
    ongoing: 'trwa',
  },
};
