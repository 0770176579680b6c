export const paper = {
  vehicle: 'Pojazd',
  driver: 'Kierowca',
  timeZone: 'Strefa czasowa',
  issued: 'Wystawiono',
  omitted_one: 'i jeszcze {{count, number}}',
  omitted_few: 'i jeszcze {{count, number}}',
  omitted_many: 'i jeszcze {{count, number}}',
  omitted_other: 'i jeszcze {{count, number}}',
  handover: {
    title: 'PROTOKÓŁ PRZEKAZANIA',
    route: 'Trasa',
    stop: 'Punkt',
    address: 'Adres',
    reference: 'Nr ref.',
    arrived: 'Przyjazd',
    departed: 'Odjazd',
    skipped: 'Pominięto',
    reason: 'Powód',
    scans: 'Zeskanowane etykiety',
    temperature: 'Temperatura {{number}}',
    measured: 'Pomiar',
    remarks: 'Uwagi',
    signer: 'Podpisujący',
    signed: 'Podpisano',
    unsigned: 'Imię, nazwisko i podpis',
  },
  temperatureLog: {
    title: 'RAPORT TEMPERATUR',
    from: 'Od',
    to: 'Do',
    readings: 'Odczyty',
    condensed: 'Każdy wiersz to najniższa i najwyższa wartość z {{duration}}.',
    incomplete:
      'Nie udało się wczytać wszystkich odczytów. Części może brakować.',
    disclaimer:
      'Wydruk informacyjny. To nie jest certyfikowany zapis temperatur.',
  },
  testPage: {
    title: 'STRONA TESTOWA',
    widthHint:
      'Przy właściwej szerokości papieru kreski wypełniają jeden wiersz.',
  },
};
