export const proof = {
  addToStop: 'Dodaj do tego punktu',
  collected: 'Zebrane potwierdzenia',
  counts: {
    document_one: '{{count, number}} strona',
    document_few: '{{count, number}} strony',
    document_many: '{{count, number}} stron',
    document_other: '{{count, number}} strony',
    scan_one: '{{count, number}} skan',
    scan_few: '{{count, number}} skany',
    scan_many: '{{count, number}} skanów',
    scan_other: '{{count, number}} skanu',
    signature_one: '{{count, number}} podpis',
    signature_few: '{{count, number}} podpisy',
    signature_many: '{{count, number}} podpisów',
    signature_other: '{{count, number}} podpisu',
  },
};
