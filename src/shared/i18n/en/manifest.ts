export const manifest = {
  findLabel: 'Scan a label',
  progress_one: '{{completed}} of {{count}} stop completed',
  progress_other: '{{completed}} of {{count}} stops completed',
  delivered_one: '{{count}} delivered',
  delivered_other: '{{count}} delivered',
  offline: 'Offline – showing saved manifest',
  rejected_one: '{{count}} upload was not accepted.',
  rejected_other: '{{count}} uploads were not accepted.',
  review: 'Review',
  filterLabel: 'Work order type',
  all: 'All',
  today: 'Today',
  stopUnit_one: 'stop',
  stopUnit_other: 'stops',
  ofPlanned: 'of {{planned}} planned',
  refresh: 'Refresh',
  empty: {
    title: 'No work assigned today.',
    description: 'New work appears here as soon as dispatch assigns it.',
  },
  noMatches: {
    route: 'No routes today.',
    line_haul: 'No line hauls today.',
    showAll: 'Show all work',
  },
  unavailable: {
    title: "Couldn't load your manifest",
    description:
      'Nothing is saved on this phone yet. Move to where you have a signal and try again.',
  },
};
