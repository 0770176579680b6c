export const units = {
  title: 'Auflieger',
  subtitle: 'und Container an {{plate}}',
  kinds: {
    trailer: 'Auflieger',
    container: 'Container',
  },
  attached: 'Aufgenommen',
  attachedSince: 'seit {{time}}',
  unconfirmed: 'Noch nicht bestätigt',
  recentlyDetached: 'In den letzten 24 Stunden abgestellt',
  detachedAt: 'abgestellt {{time}}',
  empty: {
    title: 'Nichts aufgenommen',
    text: 'Scanne oder tippe die Nummer des Aufliegers oder Containers, den du aufnimmst.',
  },
  noVehicleText:
    'Du kannst einen Auflieger oder Container aufnehmen, sobald dir die Dispo ein Fahrzeug zuteilt.',
  attach: {
    action: 'Aufnehmen',
    field: 'Mit Nummer aufnehmen',
    placeholder: 'Auflieger oder Container',
    summary: '{{number}} aufnehmen',
    saved: '{{number}} aufgenommen',
    queued:
      '{{number}} ist gespeichert und wird bestätigt, sobald die Dispo erreichbar ist.',
    moreMatches_one: '{{count, number}} weiterer Treffer. Tippe weiter.',
    moreMatches_other: '{{count, number}} weitere Treffer. Tippe weiter.',
    rejected: '{{number}} ist nicht aufgenommen',
    errors: {
      empty: 'Tippe oder scanne zuerst eine Nummer.',
      unknown:
        'Deine Firma hat keinen Auflieger oder Container mit dieser Nummer. Prüfe sie oder bitte die Dispo, ihn anzulegen.',
      notCached:
        'Diese Nummer steht nicht in der Liste auf dem Gerät. Prüfe sie oder versuche es erneut, wenn du Netz hast.',
      checkDigit:
        'Die Prüfziffer am Ende passt nicht zu dieser Containernummer. Vergleiche sie mit dem Container.',
      alreadyAttached: '{{number}} hängt schon an deinem Fahrzeug.',
    },
  },
  scan: {
    action: 'Scannen',
    title: 'Nummer scannen',
  },
  detach: {
    action: 'Abstellen',
    title: '{{number}} abstellen?',
    text: 'Die Dispo sieht ihn als frei, und ein anderes Fahrzeug kann ihn aufnehmen.',
    confirm: 'Ja, abstellen',
    summary: '{{number}} abstellen',
    saved: '{{number}} abgestellt',
  },
};
