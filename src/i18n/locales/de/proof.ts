export const proof = {
  addToStop: 'Zum Stopp hinzufügen',
  collected: 'Erfasste Nachweise',
  showOlder: 'Ältere anzeigen',
  nothingOlder: 'Es gibt nichts Älteres.',
  counts: {
    document_one: '{{count, number}} Seite',
    document_other: '{{count, number}} Seiten',
    scan_one: '{{count, number}} Scan',
    scan_other: '{{count, number}} Scans',
    signature_one: '{{count, number}} Unterschrift',
    signature_other: '{{count, number}} Unterschriften',
  },
  uploadStates: {
    queued: 'Wartet',
    uploading: 'Sendet',
    sent: 'Gesendet',
    failed: 'Nicht gesendet',
    rejected: 'Abgelehnt',
  },
};
