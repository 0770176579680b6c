export const settings = {
  title: 'Nastavení',
  device: 'Toto zařízení',
  language: {
    title: 'Jazyk',
    automatic: 'Automaticky',
    automaticDetail: 'Podle zařízení',
  },
  location: {
    title: 'Poloha',
    granted: 'Přidává se k vašim záznamům',
    requestable: 'Vypnuto · klepnutím povolíte',
    blocked: 'Vypnuto · klepněte a zapněte v nastavení',
    unavailable: 'V zařízení je vypnutá nebo chybí',
  },
  appearance: {
    title: 'Vzhled',
    night: 'Noc',
    day: 'Den',
    automatic: 'Automaticky',
    automaticDetail: 'Podle zařízení',
  },
};
