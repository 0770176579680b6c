export const units = {
  title: 'Trailers',
  subtitle: 'and containers on {{plate}}',
  kinds: { trailer: 'Trailer', container: 'Container' },
  attached: 'Attached',
  attachedSince: 'since {{time}}',
  unconfirmed: 'Not confirmed yet',
  recentlyDetached: 'Detached in the last 24 hours',
  detachedAt: 'detached {{time}}',
  empty: {
    title: 'Nothing attached',
    text: 'Scan or type the number of the trailer or container that you pick up.',
  },
  noVehicleText:
    'You can attach a trailer or container as soon as dispatch assigns you a vehicle.',
  attach: {
    action: 'Attach',
    field: 'Attach by number',
    placeholder: 'Trailer or container number',
    summary: 'Attach {{number}}',
    saved: '{{number}} attached',
    queued: '{{number}} is saved, and confirmed once dispatch is reached.',
    moreMatches_one: '{{count, number}} more match. Keep typing.',
    moreMatches_other: '{{count, number}} more matches. Keep typing.',
    rejected: '{{number}} is not attached',
    errors: {
      empty: 'Type or scan a number first.',
      unknown:
        'Your company has no trailer or container with this number. Check it, or ask dispatch to add it.',
      notCached:
        'This number is not in the list on this device. Check it, or try again when you are online.',
      checkDigit:
        'The check digit at the end does not match this container number. Compare it with the container.',
      alreadyAttached: '{{number}} is already attached to your vehicle.',
    },
  },
  scan: {
    action: 'Scan',
    title: 'Scan number',
  },
  detach: {
    action: 'Detach',
    title: 'Detach {{number}}?',
    text: 'Dispatch sees it as free, and another vehicle can take it.',
    confirm: 'Yes, detach',
    summary: 'Detach {{number}}',
    saved: '{{number}} detached',
  },
};
