export const errors = {
  unknown: 'Dyspozytor nie mógł tego przyjąć.',
  invalid_request: 'Dyspozytor nie mógł przyjąć tych danych.',
  not_found: 'Dyspozytor to usunął albo przydzielił komuś innemu.',
  another_route_active: 'Inna trasa jest już w toku.',
  invalid_stop_transition: 'Ktoś w międzyczasie zmienił ten punkt.',
  trip_sheet_accepted: 'Dyspozytor już zatwierdził tę kartę drogową.',
  unit_attached_elsewhere: 'Ta jednostka jest podpięta do innego pojazdu',
  payload_too_large: 'Plik jest większy niż 20 MB.',
  odometer_too_low: 'Stan licznika jest niższy niż przy poprzednim tankowaniu.',
  odometer_too_high: 'Stan licznika jest wyższy niż przy następnym tankowaniu.',
  refuel_in_future: 'Data i godzina są w przyszłości.',
  file_missing: 'Pliku nie ma już na tym urządzeniu.',
};
