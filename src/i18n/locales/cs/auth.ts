export const auth = {
  intro: 'Přihlaste se údaji od dispečera.',
  companyCode: 'Kód firmy',
  username: 'Uživatelské jméno',
  password: 'Heslo',
  showPassword: 'Zobrazit heslo',
  hidePassword: 'Skrýt heslo',
  autoLogin: 'Přihlašovat automaticky',
  signIn: 'Přihlásit se',
  expired: 'Přihlášení vypršelo. Vše neodeslané počká, až se znovu přihlásíte.',
  failures: {
    credentials: 'Nesprávný kód firmy, uživatelské jméno nebo heslo.',
    tooManyAttempts: 'Příliš mnoho pokusů. Počkejte 5 minut a zkuste to znovu.',
    alreadySignedIn: 'Tento řidič už je v tomto zařízení přihlášený.',
    notInCrew:
      'Tento řidič není přiřazený k vašemu vozidlu. Požádejte dispečink, ať ho přidá.',
    server: 'Přihlášení teď není možné. Zkuste to za chvíli.',
  },
  signOut: {
    action: 'Odhlásit se',
    confirm: 'Ano, odhlásit',
    title: 'Odhlásit se?',
    text: 'K novému přihlášení budete potřebovat připojení a heslo.',
    openState: 'Vaše činnost běží dál: {{state}}.',
    unsent_one:
      '{{count, number}} položka ještě není odeslaná. Zůstane v zařízení a odešle se, až se tu znovu přihlásíte.',
    unsent_few:
      '{{count, number}} položky ještě nejsou odeslané. Zůstanou v zařízení a odešlou se, až se tu znovu přihlásíte.',
    unsent_many:
      '{{count, number}} položky ještě není odesláno. Zůstanou v zařízení a odešlou se, až se tu znovu přihlásíte.',
    unsent_other:
      '{{count, number}} položek ještě není odeslaných. Zůstanou v zařízení a odešlou se, až se tu znovu přihlásíte.',
  },
};
