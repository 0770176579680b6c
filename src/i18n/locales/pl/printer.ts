export const printer = {
  title: 'Drukarka',
  choose: 'Wybierz drukarkę',
  statuses: {
    unpaired: 'Brak sparowanej drukarki',
    connecting: 'Łączenie…',
    connected: 'Połączono',
    disconnected: 'Nie połączono',
    printing: 'Drukowanie…',
    off: 'Bluetooth jest wyłączony',
    requestable: 'Potrzebny dostęp do Bluetooth',
    blocked: 'Brak dostępu do Bluetooth',
    unsupported: 'Urządzenie nie ma Bluetooth',
  },
  bluetoothProblems: {
    off: 'Aby drukować, włącz Bluetooth w ustawieniach urządzenia.',
    requestable:
      'Kilopost używa Bluetooth tylko do znalezienia drukarki i drukowania.',
    blocked:
      'Bez niego nie da się drukować. Zezwól w ustawieniach na „Bluetooth” lub „Urządzenia w pobliżu”.',
    unsupported: 'Do drukowania potrzebne jest urządzenie z Bluetooth.',
  },
  bluetoothActions: {
    requestable: 'Zezwól na Bluetooth',
    blocked: 'Otwórz ustawienia',
  },
  steps: {
    bluetooth: 'Bluetooth',
    search: 'Szukanie',
    test: 'Test',
  },
  stepProgress: 'Krok {{number}} z {{total}}',
  search: {
    running: 'Szukanie…',
    again: 'Szukaj ponownie',
    instruction:
      'Dotknij swojej drukarki. Jeśli poprosi o PIN, spróbuj 0000 lub 1234.',
    found: 'Znalezione urządzenia',
    empty: {
      searching: {
        title: 'Szukanie drukarek',
        text: 'Włącz drukarkę i trzymaj ją blisko.',
      },
      finished: {
        title: 'Nie znaleziono drukarki',
        text: 'Sprawdź, czy jest włączona, blisko i niepołączona z innym telefonem.',
      },
      failed: {
        title: 'Nie udało się wyszukać',
        text: 'Wyłącz i włącz Bluetooth, a potem szukaj ponownie.',
      },
    },
    pairingFailed:
      '{{name}} nie odpowiada. Sprawdź, czy to drukarka i czy jest włączona.',
  },
  lastConnected: 'ostatnio {{time}}',
  paperWidth: 'Szerokość papieru',
  millimetres: '{{width}} mm',
  latin2: {
    title: 'Drukuj polskie znaki',
    detail:
      'Litery takie jak ł, ř i ő. Wyłącz, jeśli na stronie testowej są błędne.',
  },
  testPage: 'Test druku',
  done: 'Gotowe',
  change: 'Użyj innej drukarki',
  forget: {
    action: 'Zapomnij tę drukarkę',
    title: 'Zapomnieć drukarkę {{name}}?',
    text: 'Przed kolejnym wydrukiem trzeba będzie wybrać drukarkę.',
    confirm: 'Zapomnij',
  },
};
