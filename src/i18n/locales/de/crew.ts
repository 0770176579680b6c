export const crew = {
  title: 'Besatzung',
  driver: 'Fahrer',
  coDriver: 'Zweitfahrer',
  active: 'Aktiv',
  expired:
    '{{expiredName}} wurde abgemeldet. Alles wird jetzt für {{activeName}} erfasst.',
  add: {
    title: 'Fahrer hinzufügen',
    detail: 'Nötig für den Fahrerwechsel',
    intro:
      'Dein Zweitfahrer meldet sich hier einmal an. Danach könnt ihr jederzeit wechseln, auch ohne Netz.',
    done: '{{name}} ist als Zweitfahrer angemeldet',
  },
  change: {
    title: 'Fahrerwechsel',
    text: '{{incomingName}} übernimmt. Was macht {{outgoingName}} jetzt?',
    states: {
      rest: 'Hat frei',
      availability: 'Auf dem Beifahrersitz',
    },
    confirm: 'Wechseln',
    done: 'Jetzt fährt {{name}}',
  },
  remove: {
    action: 'Zweitfahrer abmelden',
    title: '{{name}} abmelden?',
    text: 'Du bleibst angemeldet, und für dich gelten die Regeln für einen einzelnen Fahrer.',
    openState: 'Der Status deines Zweitfahrers läuft weiter: {{state}}.',
    setRest: 'Ruhezeit setzen',
    unsent_one:
      '{{count, number}} seiner Einträge ist noch nicht gesendet. Der Eintrag geht raus, wenn er sich hier wieder anmeldet.',
    unsent_other:
      '{{count, number}} seiner Einträge sind noch nicht gesendet. Sie gehen raus, wenn er sich hier wieder anmeldet.',
  },
};
