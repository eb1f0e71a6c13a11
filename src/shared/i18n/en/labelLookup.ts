export const labelLookup = {
  title: 'Scan a label',
  subtitle: 'Find its stop and seat',
  found_one: '{{code}} is on {{count}} stop',
  found_other: '{{code}} is on {{count}} stops',
  unknown: '{{code}} is not on any of your stops',
  idle: {
    title: 'Which stop is it for?',
    description: "Looking up a label doesn't mark the piece as scanned.",
  },
  noMatch: {
    title: 'No stop has this label',
    description:
      'Check the code, try another barcode on the label, or ask dispatch.',
  },
};
