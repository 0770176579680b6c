export const proof = {
  addToStop: 'Přidat k zastávce',
  collected: 'Pořízená potvrzení',
  counts: {
    document_one: '{{count, number}} strana',
    document_few: '{{count, number}} strany',
    document_many: '{{count, number}} strany',
    document_other: '{{count, number}} stran',
    scan_one: '{{count, number}} sken',
    scan_few: '{{count, number}} skeny',
    scan_many: '{{count, number}} skenu',
    scan_other: '{{count, number}} skenů',
    signature_one: '{{count, number}} podpis',
    signature_few: '{{count, number}} podpisy',
    signature_many: '{{count, number}} podpisu',
    signature_other: '{{count, number}} podpisů',
  },
};
