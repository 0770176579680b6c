export const home = {
  noVehicle: {
    title: 'Kein Fahrzeug zugeteilt',
    text: 'Deine Touren erscheinen hier, sobald dir die Dispo ein Fahrzeug zuteilt.',
  },
};
