export const workOrder = {
  kind: {route: 'Route', line_haul: 'Line haul'},
  status: {
    pending: 'Pending',
    in_progress: 'In progress',
    completed: 'Completed',
  },
  progress_one: '{{completed}} of {{count}} stop',
  progress_other: '{{completed}} of {{count}} stops',
  partialCount_one: '{{count}}\u00a0partial',
  partialCount_other: '{{count}}\u00a0partial',
  refusedCount_one: '{{count}}\u00a0refused',
  refusedCount_other: '{{count}}\u00a0refused',
  removed: 'Work order changed by dispatch',
  locationDenied:
    'Location is off. You can keep working, but stops are recorded without a position.',
  allowLocation: 'Allow location',
  run: {
    start: 'Start run',
    end: 'End run',
    resume: 'Resume run',
    started: 'Started',
    ended: 'Ended',
    elapsed: 'Elapsed',
    planned: 'Planned',
    overPlan: 'Over plan',
  },
  endRun: {
    title: 'End this run?',
    description: 'The run time and location sharing stop.',
    openStops_one:
      '{{count}} stop is still open. It stays open, and you can resume the run.',
    openStops_other:
      '{{count}} stops are still open. They stay open, and you can resume the run.',
    pendingUploads_one:
      '{{count}} upload is pending. After the run, open Runsheet where you have a signal to send it.',
    pendingUploads_other:
      '{{count}} uploads are pending. After the run, open Runsheet where you have a signal to send them.',
    runTime: 'Run time',
    runTimeValue: '{{elapsed}} of {{planned}} planned',
    completed: 'Stops completed',
    completedValue: '{{completed}} of {{total}}',
    delivered: 'Delivered',
    partial: 'Partial',
    refused: 'Refused',
    keepRunning: 'Keep going',
  },
  nextStop: {
    arrive: 'Arrive',
    continue: 'Continue stop',
    open: 'Open stop',
    note: 'Note: {{note}}',
  },
  allClosed: 'Every stop is closed.',
  showEarlier: 'Show {{count}} earlier stops',
  noStops: {
    title: 'No stops yet',
    description: 'Stops appear here as soon as dispatch adds them.',
  },
  search: {
    open: 'Search stops',
    close: 'Close search',
    label: 'Name, address, number or code',
    noMatches: 'No stops match',
    noMatchesHint: 'Check the spelling, or try part of the address.',
  },
  map: {
    show: 'Show map',
    hide: 'Show list',
    backToList: 'Back to the list',
    loading: 'Loading the map…',
    unavailable: 'Map unavailable',
    notConfigured:
      'This version of the app has no map. The stop list still works.',
    noCoordinates:
      'These stops have no map positions. The stop list still works.',
    failed: "The map couldn't load. The stop list still works.",
    incomplete: "Parts of the map couldn't load.",
    otherStops_one: '{{count}} more stop here',
    otherStops_other: '{{count}} more stops here',
    unplotted_one: '{{count}} stop has no map position.',
    unplotted_other: '{{count}} stops have no map position.',
  },
};
