export const home = {
  noVehicle: {
    title: 'No vehicle assigned',
    text: 'Your routes appear here as soon as dispatch assigns you a vehicle.',
  },
};
