export const errors = {
  unknown: 'Dispečink to nemohl přijmout.',
  invalid_request: 'Dispečink nemohl tyto údaje přijmout.',
  not_found: 'Dispečink to odstranil nebo přidělil někomu jinému.',
  another_route_active: 'Už je aktivní jiná trasa.',
  invalid_stop_transition: 'Tuto zastávku mezitím změnil někdo jiný.',
  trip_sheet_accepted: 'Dispečink už tuto stazku schválil.',
  unit_attached_elsewhere: 'Jednotka je připojená k jinému vozidlu',
  payload_too_large: 'Soubor je větší než 20 MB.',
  odometer_too_low: 'Stav tachometru je nižší než u předchozího tankování.',
  odometer_too_high: 'Stav tachometru je vyšší než u následujícího tankování.',
  refuel_in_future: 'Datum a čas jsou v budoucnosti.',
  file_missing: 'Soubor už v tomto zařízení není.',
};
