export const camera = {
  starting: 'Uruchamianie aparatu',
  takePhoto: 'Zrób zdjęcie',
  addPhoto: 'Dodaj zdjęcie',
  retakePhoto: 'Powtórz zdjęcie',
  removePhoto: 'Usuń zdjęcie',
  gallery: 'Galeria',
  torchOn: 'Włącz latarkę',
  torchOff: 'Wyłącz latarkę',
  allow: 'Zezwól na aparat',
  openSettings: 'Otwórz ustawienia',
  hints: {
    photo: 'Zmieść całą stronę w ramce',
    scan: 'Skieruj aparat na kod',
    result: 'Kod odczytany',
  },
  problems: {
    notAsked: {
      title: 'Użyj aparatu',
      photo:
        'Kilopost używa aparatu do fotografowania dokumentów dla dyspozytora.',
      scan: 'Kilopost używa aparatu do odczytu etykiet. Obraz nie jest zapisywany.',
    },
    denied: {
      title: 'Brak zgody na aparat',
      photo:
        'Do zdjęć potrzebny jest aparat. Zezwól na dostęp lub użyj galerii.',
      scan: 'Do odczytu etykiet potrzebny jest aparat. Zezwól na dostęp lub wpisz kod.',
    },
    blocked: {
      title: 'Dostęp do aparatu wyłączony',
      photo:
        'Do zdjęć potrzebny jest aparat. Włącz dostęp w ustawieniach lub użyj galerii.',
      scan: 'Do odczytu etykiet potrzebny jest aparat. Włącz dostęp w ustawieniach lub wpisz kod.',
    },
    missing: {
      title: 'Nie znaleziono aparatu',
      photo:
        'Użyj galerii. Jeśli urządzenie ma aparat, uruchom Kilopost ponownie.',
      scan: 'Wpisz kod. Jeśli urządzenie ma aparat, uruchom Kilopost ponownie.',
    },
    failed: {
      title: 'Aparat przestał działać',
      photo: 'Może używa go inna aplikacja. Spróbuj ponownie lub użyj galerii.',
      scan: 'Może używa go inna aplikacja. Spróbuj ponownie lub wpisz kod.',
    },
  },
};
