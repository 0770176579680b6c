export const settings = {
  title: 'Einstellungen',
  device: 'Dieses Gerät',
  language: {
    title: 'Sprache',
    automatic: 'Automatisch',
    automaticDetail: 'Wie auf diesem Gerät',
  },
  location: {
    title: 'Standort',
    granted: 'Wird mit Einträgen gespeichert',
    requestable: 'Aus · zum Erlauben tippen',
    blocked: 'Aus · tippen und in den Einstellungen erlauben',
    unavailable: 'Auf diesem Gerät aus oder nicht vorhanden',
  },
  appearance: {
    title: 'Darstellung',
    night: 'Nacht',
    day: 'Tag',
    automatic: 'Automatisch',
    automaticDetail: 'Wie auf diesem Gerät',
  },
};
