export const errors = {
  unknown: 'Die Dispo konnte das nicht annehmen.',
  invalid_request: 'Die Dispo konnte diese Angaben nicht annehmen.',
  not_found:
    'Die Dispo hat das entfernt, oder es ist dir nicht mehr zugeteilt.',
  another_route_active: 'Eine andere Tour läuft bereits.',
  invalid_stop_transition: 'Jemand hat diesen Stopp inzwischen geändert.',
  trip_sheet_accepted: 'Die Dispo hat diesen Tagesbericht schon bestätigt.',
  unit_attached_elsewhere: 'Die Einheit hängt an einem anderen Fahrzeug',
  payload_too_large: 'Die Datei ist größer als 20 MB.',
  odometer_too_low:
    'Der Kilometerstand ist niedriger als bei der Tankung davor.',
  odometer_too_high: 'Der Kilometerstand ist höher als bei der Tankung danach.',
  refuel_in_future: 'Datum und Uhrzeit liegen in der Zukunft.',
  file_missing: 'Die Datei ist nicht mehr auf diesem Gerät.',
  item_unreadable: 'Dieser Eintrag ist beschädigt. Bitte neu eingeben.',
};
