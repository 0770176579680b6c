export const printing = {
  title: 'Tisk',
  action: 'Vytisknout',
  printHandover: 'Tisk protokolu',
  openWithStatus_zero: 'Tisk, {{status}}',
  openWithStatus_one: 'Tisk, {{status}}, {{count, number}} úloha čeká',
  openWithStatus_few: 'Tisk, {{status}}, {{count, number}} úlohy čekají',
  openWithStatus_many: 'Tisk, {{status}}, {{count, number}} úlohy čeká',
  openWithStatus_other: 'Tisk, {{status}}, {{count, number}} úloh čeká',
  templates: {
    handover: 'Předání',
    temperatureLog: 'Záznam teplot',
  },
  preview: 'Náhled tisku',
  stop: 'Zastávka',
  unit: 'Návěs nebo kontejner',
  period: 'Období',
  periods: {
    sixHours: 'Posledních 6 hodin',
    day: 'Posledních 24 hodin',
    sinceLoading: 'Od nakládky',
    sinceAttached: 'Od připojení',
    week: 'Posledních 7 dní',
  },
  periodStart: 'Od {{time}}',
  incompleteLog:
    'Nepodařilo se načíst všechna měření. Na výtisku je to uvedeno.',
  noStops: {
    title: 'Žádná zastávka k předání',
    text: 'Předávací protokol patří k zastávce. Nejdřív zahajte trasu.',
  },
  noUnitsText: 'Pro tisk záznamu teplot připojte návěs nebo kontejner.',
  printed: 'Odesláno do tiskárny',
  failures: {
    unavailable: {
      title: 'Tiskárna není dostupná',
      text: 'Úloha zůstává uložená. Zapněte tiskárnu a dejte ji blíž.',
    },
    interrupted: {
      title: 'Tisk se přerušil',
      text: 'Úloha zůstává uložená. Zkontrolujte papír a baterii.',
    },
  },
  recovered: {
    title: 'Tiskárna je zase dostupná',
    text: 'Úloha čeká. Vytisknete ji klepnutím na „Zkusit znovu“.',
  },
  retry: 'Zkusit znovu',
  discard: {
    action: 'Zahodit',
    title: 'Zahodit tiskovou úlohu?',
    text: 'Zruší se jen tisk. Vše zapsané zůstává uložené.',
    confirm: 'Ano, zahodit',
  },
};
