export const auth = {
  intro: 'Melde dich mit den Daten von deiner Dispo an.',
  companyCode: 'Firmencode',
  username: 'Benutzername',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  autoLogin: 'Automatisch anmelden',
  signIn: 'Anmelden',
  expired:
    'Du wurdest abgemeldet. Nicht Gesendetes bleibt bis zur nächsten Anmeldung erhalten.',
  failures: {
    credentials: 'Firmencode, Benutzername oder Passwort ist falsch.',
    tooManyAttempts:
      'Zu viele Versuche. Warte 5 Minuten und versuche es dann erneut.',
    alreadySignedIn: 'Dieser Fahrer ist auf diesem Gerät schon angemeldet.',
    notInCrew:
      'Dieser Fahrer ist deinem Fahrzeug nicht zugeteilt. Bitte die Dispo, ihn einzutragen.',
    server:
      'Die Anmeldung ist gerade nicht möglich. Versuche es gleich noch einmal.',
  },
  signOut: {
    action: 'Abmelden',
    confirm: 'Ja, abmelden',
    title: 'Abmelden?',
    text: 'Zum Anmelden brauchst du wieder Netz und dein Passwort.',
    openState: 'Dein Status läuft weiter: {{state}}.',
    unsent_one:
      '{{count, number}} Eintrag ist noch nicht gesendet. Er bleibt auf dem Gerät und geht raus, wenn du dich hier wieder anmeldest.',
    unsent_other:
      '{{count, number}} Einträge sind noch nicht gesendet. Sie bleiben auf dem Gerät und gehen raus, wenn du dich hier wieder anmeldest.',
  },
};
