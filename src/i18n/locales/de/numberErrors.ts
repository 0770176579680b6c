export const numberErrors = {
  empty: 'Gib eine Zahl ein.',
  invalid_number: 'Nur Ziffern, mit Komma oder Punkt für Dezimalstellen.',
  too_many_decimals: 'Gib weniger Stellen nach dem Komma ein.',
  odometer_not_whole: 'Gib ganze Kilometer ein, ohne Komma.',
  odometer_out_of_range:
    'Gib einen Stand von 0 bis {{maximum, number}} km ein.',
  litres_ambiguous:
    'Das können {{decimal}} oder {{integer}} Liter sein. Gib ein, was du meinst.',
  litres_out_of_range:
    'Gib mehr als 0 und höchstens {{maximum, number}} Liter ein.',
  price_out_of_range:
    'Gib den Preis für einen Liter ein: über 0 und höchstens {{maximum, number}}.',
};
