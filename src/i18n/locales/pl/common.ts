export const common = {
  appName: 'Kilopost',
  back: 'Wstecz',
  close: 'Zamknij',
  goBack: 'Wróć',
  backToHome: 'Na ekran główny',
  set: 'Ustaw',
  retry: 'Ponów',
  loading: 'Wczytywanie',
  noConnection: 'Brak połączenia',
  saveFailed: 'Nie zapisano. Zwolnij miejsce na urządzeniu i spróbuj ponownie.',
  load: {
    offlineText: 'Dane wczytają się same, gdy wróci zasięg.',
    offlineBanner:
      'Brak połączenia. Wszystko jest zapisane i wyśle się później.',
    errorTitle: 'Nie udało się wczytać',
    errorText: 'Chwilowo brak łączności z dyspozytorem.',
    errorBanner: 'Brak łączności z dyspozytorem. Dane mogą być nieaktualne.',
  },
  history: {
    load: 'Pokaż starsze',
    offline: 'Starsze wpisy wczytają się, gdy wróci zasięg.',
    failed: 'Nie udało się wczytać starszych wpisów.',
    complete: 'Nie ma nic starszego.',
  },
  discard: {
    title: 'Wyjść bez zapisywania?',
    text: 'Wpisane tu dane przepadną.',
    confirm: 'Wyjdź',
  },
  validation: {
    required: 'Wypełnij to pole.',
    tooLong: 'Nie przekraczaj {{maximum, number}} znaków.',
    invalid: 'Sprawdź ten wpis.',
  },
  crash: {
    title: 'Coś poszło nie tak',
    text: 'Wszystkie zapisane dane są bezpieczne na tym urządzeniu.',
  },
};
