export const alerts = {
  channelName: 'Wiadomości i ostrzeżenia',
  messages: {
    single: 'Wiadomość od dyspozytora',
    summary_one: 'Nowa wiadomość',
    summary_few: 'Nowe wiadomości: {{count, number}}',
    summary_many: 'Nowe wiadomości: {{count, number}}',
    summary_other: 'Nowe wiadomości: {{count, number}}',
  },
  routes: {
    added_one: 'Nowa trasa',
    added_few: 'Nowe trasy: {{count, number}}',
    added_many: 'Nowe trasy: {{count, number}}',
    added_other: 'Nowe trasy: {{count, number}}',
    edited_one: 'Trasa zmieniona',
    edited_few: 'Zmienione trasy: {{count, number}}',
    edited_many: 'Zmienione trasy: {{count, number}}',
    edited_other: 'Zmienione trasy: {{count, number}}',
    cancelled_one: 'Trasa anulowana',
    cancelled_few: 'Anulowane trasy: {{count, number}}',
    cancelled_many: 'Anulowane trasy: {{count, number}}',
    cancelled_other: 'Anulowane trasy: {{count, number}}',
    withdrawn_one: 'Trasa zdjęta z Twojego pojazdu',
    withdrawn_few: 'Trasy zdjęte z Twojego pojazdu: {{count, number}}',
    withdrawn_many: 'Trasy zdjęte z Twojego pojazdu: {{count, number}}',
    withdrawn_other: 'Trasy zdjęte z Twojego pojazdu: {{count, number}}',
  },
  temperatureSpeech: {
    reading: '{{title}}. {{value}} stopnia. Sprawdź agregat.',
    silent: '{{title}}. Sprawdź agregat.',
  },
  service: {
    channelName: 'Praca w tle',
    title: 'W kontakcie z dyspozytorem',
    text: 'Wiadomości i ostrzeżenia docierają także podczas nawigacji.',
  },
  voice: {
    title: 'Komunikaty głosowe',
    confirmation: 'Komunikaty głosowe są włączone.',
  },
  problems: {
    title: 'Alerty mogą nie docierać',
    noEngine: {
      title: 'Brak syntezatora mowy',
      text: 'Nic nie zostanie odczytane. Dotknij, aby go zainstalować, i uruchom urządzenie ponownie.',
    },
    noVoice: {
      title: 'Brak głosu w Twoim języku',
      text: 'Komunikaty mogą być niezrozumiałe. Dotknij, aby go zainstalować.',
    },
    notificationsOff: {
      title: 'Powiadomienia są wyłączone',
      text: 'Podczas nawigacji nie zobaczysz alertów. Dotknij, aby je włączyć.',
    },
    batteryRestricted: {
      title: 'Optymalizacja baterii jest włączona',
      text: 'W długiej trasie może zatrzymać alerty. Dotknij, aby ją wyłączyć dla aplikacji Kilopost.',
    },
    settingsUnavailable:
      'Nie udało się otworzyć. Poszukaj w ustawieniach urządzenia.',
  },
};
