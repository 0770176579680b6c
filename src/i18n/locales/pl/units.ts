export const units = {
  title: 'Naczepy',
  subtitle: 'i kontenery: {{plate}}',
  kinds: {
    trailer: 'Naczepa',
    container: 'Kontener',
  },
  attached: 'Podpięte',
  attachedSince: 'od {{time}}',
  unconfirmed: 'Czeka na potwierdzenie',
  recentlyDetached: 'Odpięte w ostatniej dobie',
  detachedAt: 'odpięto {{time}}',
  empty: {
    title: 'Nic nie podpięto',
    text: 'Zeskanuj lub wpisz numer naczepy albo kontenera, który zabierasz.',
  },
  noVehicleText:
    'Naczepę lub kontener podepniesz, gdy dyspozytor przydzieli Ci pojazd.',
  attach: {
    action: 'Podepnij',
    field: 'Podepnij po numerze',
    placeholder: 'Naczepa lub kontener',
    summary: 'Podpięcie {{number}}',
    saved: 'Podpięto {{number}}',
    queued:
      'Zapisano {{number}}. Potwierdzenie przyjdzie po połączeniu z dyspozytorem.',
    moreMatches_one: 'Jeszcze {{count, number}} wynik. Pisz dalej.',
    moreMatches_few: 'Jeszcze {{count, number}} wyniki. Pisz dalej.',
    moreMatches_many: 'Jeszcze {{count, number}} wyników. Pisz dalej.',
    moreMatches_other: 'Jeszcze {{count, number}} wyniku. Pisz dalej.',
    rejected: 'Nie podpięto {{number}}',
    errors: {
      empty: 'Najpierw wpisz lub zeskanuj numer.',
      unknown:
        'Firma nie ma naczepy ani kontenera o tym numerze. Sprawdź go lub poproś dyspozytora o dodanie.',
      notCached:
        'Tego numeru nie ma na liście w urządzeniu. Sprawdź go lub spróbuj, gdy wróci zasięg.',
      checkDigit:
        'Cyfra kontrolna na końcu nie pasuje do tego numeru. Porównaj go z numerem na kontenerze.',
      alreadyAttached: '{{number}} już podpięto do Twojego pojazdu.',
    },
  },
  scan: {
    action: 'Skanuj',
    title: 'Skanuj numer',
  },
  detach: {
    action: 'Odepnij',
    title: 'Odpiąć {{number}}?',
    text: 'Dyspozytor zobaczy, że jednostka jest wolna i może ją zabrać inny pojazd.',
    confirm: 'Tak, odepnij',
    summary: 'Odpięcie {{number}}',
    saved: 'Odpięto {{number}}',
  },
};
