import type { StopDraft } from '../dispatch/insertRoute';

/** Invented businesses at plausible positions. */
export const SITES = {
  rudna: {
    name: 'Sklad Rudná',
    address: 'K Vypichu 1138, 252 19 Rudná',
    lat: 50.0306,
    lon: 14.2112,
  },
  plzen: {
    name: 'Mlékárna Borská pole',
    address: 'Podnikatelská 27, 301 00 Plzeň',
    lat: 49.7291,
    lon: 13.3226,
  },
  brno: {
    name: 'Chladírny Modřice',
    address: 'Evropská 873, 664 42 Modřice',
    lat: 49.1203,
    lon: 16.6003,
  },
  nuremberg: {
    name: 'Frischelager Süd',
    address: 'Hafenstraße 41, 90451 Nürnberg',
    lat: 49.4052,
    lon: 11.0553,
    contactPhone: '+49 89 99998 120',
  },
  heilbronn: {
    name: 'Markthalle Ost',
    address: 'Salzstraße 140, 74076 Heilbronn',
    lat: 49.1608,
    lon: 9.2131,
  },
  stuttgart: {
    name: 'Depot Neckar',
    address: 'Am Mittelkai 24, 70329 Stuttgart',
    lat: 48.7672,
    lon: 9.2578,
  },
  strasbourg: {
    name: 'Entrepôt Alsace',
    address: '18 rue du Havre, 67100 Strasbourg',
    lat: 48.5554,
    lon: 7.7823,
  },
  lyon: {
    name: 'Marché de Gros',
    address: '95 rue Marcel Mérieux, 69960 Corbas',
    lat: 45.6781,
    lon: 4.9204,
  },
  vienne: {
    name: 'Laiterie du Rhône',
    address: '12 quai Pasteur, 38200 Vienne',
    lat: 45.5332,
    lon: 4.8704,
  },
} satisfies Record<string, StopDraft>;
