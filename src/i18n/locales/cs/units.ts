export const units = {
  title: 'Návěsy',
  subtitle: 'a kontejnery: {{plate}}',
  kinds: {
    trailer: 'Návěs',
    container: 'Kontejner',
  },
  attached: 'Připojeno',
  attachedSince: 'od {{time}}',
  unconfirmed: 'Zatím nepotvrzeno',
  recentlyDetached: 'Odpojeno za posledních 24 hodin',
  detachedAt: 'odpojeno {{time}}',
  empty: {
    title: 'Nic není připojeno',
    text: 'Naskenujte nebo zadejte číslo návěsu či kontejneru, který přebíráte.',
  },
  noVehicleText:
    'Návěs nebo kontejner můžete připojit, jakmile vám dispečink přidělí vozidlo.',
  attach: {
    action: 'Připojit',
    field: 'Připojit podle čísla',
    placeholder: 'Návěs nebo kontejner',
    summary: 'Připojení {{number}}',
    saved: 'Připojeno: {{number}}',
    queued: 'Uloženo: {{number}}. Potvrdí se po spojení s dispečinkem.',
    moreMatches_one: 'Ještě {{count, number}} shoda. Pište dál.',
    moreMatches_few: 'Ještě {{count, number}} shody. Pište dál.',
    moreMatches_many: 'Ještě {{count, number}} shody. Pište dál.',
    moreMatches_other: 'Ještě {{count, number}} shod. Pište dál.',
    rejected: 'Nepodařilo se připojit {{number}}',
    errors: {
      empty: 'Nejdřív zadejte nebo naskenujte číslo.',
      unknown:
        'Firma nemá návěs ani kontejner s tímto číslem. Zkontrolujte ho, nebo požádejte dispečink o přidání.',
      notCached:
        'Toto číslo není v seznamu v zařízení. Zkontrolujte ho, nebo to zkuste, až budete mít signál.',
      checkDigit:
        'Kontrolní číslice na konci neodpovídá tomuto číslu. Porovnejte ho s číslem na kontejneru.',
      alreadyAttached: '{{number}} už je k vašemu vozidlu připojen.',
    },
  },
  scan: {
    action: 'Skenovat',
    title: 'Skenovat číslo',
  },
  detach: {
    action: 'Odpojit',
    title: 'Odpojit {{number}}?',
    text: 'Dispečink ho uvidí jako volný a může si ho vzít jiné vozidlo.',
    confirm: 'Ano, odpojit',
    summary: 'Odpojení {{number}}',
    saved: 'Odpojeno: {{number}}',
  },
};
