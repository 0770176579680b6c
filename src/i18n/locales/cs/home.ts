export const home = {
  noVehicle: {
    title: 'Nemáte přidělené vozidlo',
    text: 'Trasy se tu objeví, jakmile vám dispečink přidělí vozidlo.',
  },
};
