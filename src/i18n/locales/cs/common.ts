export const common = {
  appName: 'Kilopost',
  back: 'Zpět',
  close: 'Zavřít',
  goBack: 'Zpět',
  backToHome: 'Na úvodní obrazovku',
  set: 'Nastavit',
  retry: 'Zkusit znovu',
  loading: 'Načítá se',
  noConnection: 'Bez připojení',
  saveFailed: 'Neuloženo. Uvolněte místo v zařízení a zkuste to znovu.',
  load: {
    offlineText: 'Načte se to samo, jakmile budete mít signál.',
    offlineBanner: 'Bez připojení. Vše se uloží a odešle později.',
    errorTitle: 'Nepodařilo se načíst',
    errorText: 'Dispečink teď není dostupný.',
    errorBanner: 'Dispečink není dostupný. Údaje nemusí být aktuální.',
  },
  history: {
    load: 'Zobrazit starší',
    offline: 'Starší záznamy se načtou, až budete mít signál.',
    failed: 'Starší záznamy se nepodařilo načíst.',
    complete: 'Nic staršího tu není.',
  },
  discard: {
    title: 'Odejít bez uložení?',
    text: 'Zadané údaje se ztratí.',
    confirm: 'Odejít',
  },
  validation: {
    required: 'Vyplňte toto pole.',
    tooLong: 'Vejděte se do {{maximum, number}} znaků.',
    invalid: 'Zkontrolujte tento údaj.',
  },
  crash: {
    title: 'Něco se pokazilo',
    text: 'Vše uložené je v tomto zařízení v bezpečí.',
  },
};
