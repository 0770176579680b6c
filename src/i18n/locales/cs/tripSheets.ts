export const tripSheets = {
  title: 'Stazky',
  sheet: 'Stazka',
  distance: '{{distance, number}} km',
  distanceUnit: 'km',
  save: 'Uložit',
  saved: 'Stav tachometru uložen',
  send: 'Odeslat',
  sending: 'Stazka se odesílá',
  sendingLater: 'Uloženo. Odešle se, až budete mít signál.',
  accepted: 'Dispečink tuto stazku schválil. Součty jsou konečné.',
  changedAfterAcceptance:
    'Tento den se po schválení změnil. Schválené součty zůstávají.',
  undelivered: {
    text: 'Tato stazka nedorazila na dispečink.',
    action: 'Detail',
  },
  statuses: {
    draft: 'Koncept',
    restDay: 'Den volna',
    notSent: 'Neodesláno',
    queued: 'Ve frontě',
    failed: 'Chyba odeslání',
    rejected: 'Odmítnuto',
    sent: 'Odesláno',
    accepted: 'Schváleno',
  },
  week: {
    current: 'Tento týden',
    previous: 'Minulý týden',
    numbered: '{{number}}. týden',
    driving: '{{duration}} řízení',
  },
  empty: {
    title: 'Zatím žádné stazky',
    text: 'Stazka za každý den vzniká z vašich činností.',
    action: 'Nastavit činnost',
  },
  odometer: {
    start: 'Počáteční km',
    end: 'Konečné km',
    prefilled: 'Poslední známý stav',
    errors: {
      negative: 'Nesmí být méně než na začátku.',
      implausible: 'To je přes {{maximum, number}} km za jeden den.',
    },
  },
  timeline: {
    title: 'Průběh dne',
    companyTime: 'V časovém pásmu firmy',
    emptyTitle: 'Žádný záznam',
    emptyText: 'V tento den nebyla nastavena žádná činnost.',
  },
};
