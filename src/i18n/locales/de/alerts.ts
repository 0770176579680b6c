export const alerts = {
  channelName: 'Nachrichten und Warnungen',
  messages: {
    single: 'Nachricht von der Dispo',
    summary_one: 'Eine neue Nachricht',
    summary_other: '{{count, number}} neue Nachrichten',
  },
  routes: {
    added_one: 'Neue Tour',
    added_other: '{{count, number}} neue Touren',
    edited_one: 'Tour geändert',
    edited_other: '{{count, number}} Touren geändert',
    cancelled_one: 'Tour storniert',
    cancelled_other: '{{count, number}} Touren storniert',
    withdrawn_one: 'Tour von deinem Fahrzeug genommen',
    withdrawn_other: '{{count, number}} Touren von deinem Fahrzeug genommen',
  },
  temperatureSpeech: {
    reading: '{{title}}. {{value}} Grad. Prüfe das Kühlaggregat.',
    silent: '{{title}}. Prüfe das Kühlaggregat.',
  },
  service: {
    channelName: 'Läuft im Hintergrund',
    title: 'Für die Dispo erreichbar',
    text: 'Nachrichten und Warnungen erreichen dich auch beim Navigieren.',
  },
  voice: {
    title: 'Sprachansagen',
    confirmation: 'Sprachansagen sind eingeschaltet.',
  },
  problems: {
    title: 'Warnungen können ausbleiben',
    noEngine: {
      title: 'Keine Sprachausgabe',
      text: 'Ansagen sind nicht möglich. Tippe zum Installieren und starte dann das Gerät neu.',
    },
    noVoice: {
      title: 'Keine Stimme für deine Sprache',
      text: 'Ansagen sind vielleicht schwer zu verstehen. Tippe zum Installieren.',
    },
    notificationsOff: {
      title: 'Mitteilungen sind aus',
      text: 'Beim Navigieren siehst du keine Warnungen. Tippe zum Einschalten.',
    },
    batteryRestricted: {
      title: 'Akku-Optimierung ist an',
      text: 'Sie kann Warnungen auf langer Fahrt stoppen. Tippe, um sie für Kilopost auszuschalten.',
    },
    settingsUnavailable:
      'Das ließ sich nicht öffnen. Sieh in den Geräteeinstellungen nach.',
  },
};
