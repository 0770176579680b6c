export const printer = {
  title: 'Tiskárna',
  choose: 'Vybrat tiskárnu',
  statuses: {
    unpaired: 'Žádná spárovaná tiskárna',
    connecting: 'Připojuje se…',
    connected: 'Připojeno',
    disconnected: 'Nepřipojeno',
    printing: 'Tiskne se…',
    off: 'Bluetooth je vypnutý',
    requestable: 'Je potřeba povolit Bluetooth',
    blocked: 'Bluetooth je zakázaný',
    unsupported: 'Zařízení nemá Bluetooth',
  },
  bluetoothProblems: {
    off: 'Pro tisk zapněte Bluetooth v nastavení zařízení.',
    requestable:
      'Kilopost používá Bluetooth jen k vyhledání tiskárny a k tisku.',
    blocked:
      'Bez něj nelze tisknout. Povolte v nastavení „Bluetooth“ nebo „Zařízení v okolí“.',
    unsupported: 'K tisku je potřeba zařízení s Bluetooth.',
  },
  bluetoothActions: {
    requestable: 'Povolit Bluetooth',
    blocked: 'Otevřít nastavení',
  },
  steps: {
    bluetooth: 'Bluetooth',
    search: 'Hledání',
    test: 'Zkouška',
  },
  stepProgress: 'Krok {{number}} ze {{total}}',
  search: {
    running: 'Hledá se…',
    again: 'Hledat znovu',
    instruction:
      'Klepněte na svou tiskárnu. Pokud chce PIN, zkuste 0000 nebo 1234.',
    found: 'Nalezená zařízení',
    empty: {
      searching: {
        title: 'Hledají se tiskárny',
        text: 'Zapněte tiskárnu a mějte ji poblíž.',
      },
      finished: {
        title: 'Tiskárna nenalezena',
        text: 'Zkontrolujte, že je zapnutá, poblíž a není připojená k jinému telefonu.',
      },
      failed: {
        title: 'Hledání selhalo',
        text: 'Vypněte a zapněte Bluetooth a hledejte znovu.',
      },
    },
    pairingFailed:
      '{{name}} neodpovídá. Zkontrolujte, že jde o tiskárnu a že je zapnutá.',
  },
  lastConnected: 'naposledy {{time}}',
  paperWidth: 'Šířka papíru',
  millimetres: '{{width}} mm',
  latin2: {
    title: 'Tisknout diakritiku',
    detail:
      'Písmena jako ř, ł a ő. Vypněte, pokud jsou na zkušební stránce špatně.',
  },
  testPage: 'Test tisku',
  done: 'Hotovo',
  change: 'Použít jinou tiskárnu',
  forget: {
    action: 'Odebrat tuto tiskárnu',
    title: 'Odebrat tiskárnu {{name}}?',
    text: 'Před dalším tiskem budete muset vybrat tiskárnu.',
    confirm: 'Odebrat',
  },
};
