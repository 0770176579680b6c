export const proof = {
  addToStop: 'Add to this stop',
  collected: 'Proof collected',
  counts: {
    document_one: '1 page',
    document_other: '{{count, number}} pages',
    scan_one: '1 scan',
    scan_other: '{{count, number}} scans',
    signature_one: '1 signature',
    signature_other: '{{count, number}} signatures',
  },
};
