export const proof = {
  addToStop: 'Zum Stopp hinzufügen',
  collected: 'Erfasste Nachweise',
  counts: {
    document_one: '{{count, number}} Seite',
    document_other: '{{count, number}} Seiten',
    scan_one: '{{count, number}} Scan',
    scan_other: '{{count, number}} Scans',
    signature_one: '{{count, number}} Unterschrift',
    signature_other: '{{count, number}} Unterschriften',
  },
};
