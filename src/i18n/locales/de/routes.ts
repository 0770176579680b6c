export const routes = {
  title: 'Touren',
  route: 'Tour',
  new: 'Neu',
  start: 'Tour starten',
  started: 'Tour gestartet',
  continue: 'Tour fortsetzen',
  openActive: 'Aktive Tour öffnen',
  visited: 'Angefahren',
  checkAgain: 'Erneut prüfen',
  anotherActive: 'Beende erst {{name}}, bevor du diese Tour startest.',
  stopCount_one: '{{count, number}} Stopp',
  stopCount_other: '{{count, number}} Stopps',
  progress_one: '{{doneCount}} von {{count, number}} Stopp erledigt',
  progress_other: '{{doneCount}} von {{count, number}} Stopps erledigt',
  skippedCount: '{{skippedCount}} ausgelassen',
  map_one: 'Karte mit {{count, number}} Stopp',
  map_other: 'Karte mit {{count, number}} Stopps',
  statuses: {
    assigned: 'Geplant',
    active: 'Aktiv',
    done: 'Erledigt',
    cancelled: 'Storniert',
  },
  empty: {
    all: {
      title: 'Noch keine Touren',
      text: 'Neue Touren von der Dispo erscheinen hier von selbst.',
    },
    assigned: {
      title: 'Nichts geplant',
      text: 'Neue Touren von der Dispo erscheinen hier von selbst.',
    },
    active: {
      title: 'Keine aktive Tour',
      text: 'Öffne eine geplante Tour und starte sie.',
    },
    done: {
      title: 'Noch nichts erledigt',
      text: 'Erledigte Touren bleiben 14 Tage hier.',
    },
  },
  ended: {
    done: {
      title: 'Tour erledigt',
      text: 'Auf dieser Tour ist kein Stopp mehr offen.',
    },
    cancelled: {
      title: 'Tour storniert',
      text: 'Die Dispo hat diese Tour storniert. Was du erledigt hast, bleibt erhalten.',
    },
    assigned: {
      title: 'Tour nicht gestartet',
      text: 'Diese Tour steht wieder bei deinen geplanten Touren.',
    },
  },
  unavailable: {
    title: 'Tour nicht mehr verfügbar',
    text: 'Die Dispo hat diese Tour entfernt oder einem anderen Fahrzeug gegeben.',
  },
  reorder: {
    label: 'Danach · zum Ordnen ziehen',
    saved: 'Neue Reihenfolge der Stopps',
    details: 'Details zum Stopp',
    first: 'Als Nächstes anfahren',
    earlier: 'Nach oben',
    later: 'Nach unten',
  },
};
