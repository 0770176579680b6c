export const home = {
  noVehicle: {
    title: 'Brak pojazdu',
    text: 'Trasy pojawią się tutaj, gdy dyspozytor przydzieli Ci pojazd.',
  },
};
