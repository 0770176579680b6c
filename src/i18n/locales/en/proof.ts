export const proof = {
  addToStop: 'Add to this stop',
  collected: 'Proof collected',
  showOlder: 'Show older',
  nothingOlder: 'There is nothing older.',
  counts: {
    document_one: '1 page',
    document_other: '{{count, number}} pages',
    scan_one: '1 scan',
    scan_other: '{{count, number}} scans',
    signature_one: '1 signature',
    signature_other: '{{count, number}} signatures',
  },
  uploadStates: {
    queued: 'Queued',
    uploading: 'Sending',
    sent: 'Sent',
    failed: 'Not sent',
    rejected: 'Refused',
  },
};
