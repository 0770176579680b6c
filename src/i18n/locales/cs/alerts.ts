export const alerts = {
  channelName: 'Zprávy a varování',
  messages: {
    single: 'Zpráva z dispečinku',
    summary_one: 'Nová zpráva',
    summary_few: 'Nové zprávy: {{count, number}}',
    summary_many: 'Nové zprávy: {{count, number}}',
    summary_other: 'Nové zprávy: {{count, number}}',
  },
  routes: {
    added_one: 'Nová trasa',
    added_few: 'Nové trasy: {{count, number}}',
    added_many: 'Nové trasy: {{count, number}}',
    added_other: 'Nové trasy: {{count, number}}',
    edited_one: 'Trasa změněna',
    edited_few: 'Změněné trasy: {{count, number}}',
    edited_many: 'Změněné trasy: {{count, number}}',
    edited_other: 'Změněné trasy: {{count, number}}',
    cancelled_one: 'Trasa zrušena',
    cancelled_few: 'Zrušené trasy: {{count, number}}',
    cancelled_many: 'Zrušené trasy: {{count, number}}',
    cancelled_other: 'Zrušené trasy: {{count, number}}',
    withdrawn_one: 'Trasa odebrána z vašeho vozidla',
    withdrawn_few: 'Trasy odebrané z vašeho vozidla: {{count, number}}',
    withdrawn_many: 'Trasy odebrané z vašeho vozidla: {{count, number}}',
    withdrawn_other: 'Trasy odebrané z vašeho vozidla: {{count, number}}',
  },
  temperatureSpeech: {
    reading: '{{title}}. {{value}} stupně. Zkontrolujte agregát.',
    silent: '{{title}}. Zkontrolujte agregát.',
  },
  service: {
    channelName: 'Běh na pozadí',
    title: 'Na příjmu pro dispečink',
    text: 'Zprávy a varování dostanete i během navigace.',
  },
  voice: {
    title: 'Hlasová upozornění',
    confirmation: 'Hlasová upozornění jsou zapnutá.',
  },
  problems: {
    title: 'Upozornění nemusí dorazit',
    noEngine: {
      title: 'Chybí hlasový modul',
      text: 'Nic nelze přečíst nahlas. Klepnutím ho nainstalujte a pak restartujte zařízení.',
    },
    noVoice: {
      title: 'Chybí hlas pro váš jazyk',
      text: 'Upozorněním nemusí být rozumět. Klepnutím ho nainstalujte.',
    },
    notificationsOff: {
      title: 'Oznámení jsou vypnutá',
      text: 'Během navigace neuvidíte upozornění. Klepnutím je zapněte.',
    },
    batteryRestricted: {
      title: 'Optimalizace baterie je zapnutá',
      text: 'Při dlouhé jízdě může upozornění zastavit. Klepnutím ji pro Kilopost vypněte.',
    },
    settingsUnavailable:
      'Nepodařilo se otevřít. Podívejte se do nastavení zařízení.',
  },
};
