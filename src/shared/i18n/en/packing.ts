export const packing = {
  title: 'Packing Orders',
  packingOrder: 'Packing order',
  openCount_one: '{{count}} open',
  openCount_other: '{{count}} open',
  lineCount_one: '{{count}} line',
  lineCount_other: '{{count}} lines',
  countOf: '{{value}} of {{total}}',
  offline: 'Offline – showing saved orders',
  changedByDispatch: 'Packing order changed by dispatch',
  noLines: 'Dispatch listed no items on this order.',
  empty: {
    title: 'No packing orders.',
    description: 'New orders appear here as soon as dispatch assigns them.',
  },
  unavailable: {
    title: "Couldn't load your packing orders",
    description: 'Move to where you have a signal and try again.',
  },
  status: {
    assigned: 'Assigned',
    receiving: 'Receiving',
    received: 'Received',
    packing: 'Packing',
    completed: 'Completed',
    shortPacked: 'Short-packed',
  },
  steps: {receive: 'Receive', pack: 'Pack', complete: 'Complete'},
  progress: {
    receive: '{{value}} of {{total}} received',
    pack: '{{value}} of {{total}} packed',
  },
  scan: {
    accepted: {
      receive: '{{code}} received, {{value}} of {{total}}',
      pack: '{{code}} packed, {{value}} of {{total}}',
    },
    duplicate: {
      receive: '{{code}} is already fully received',
      pack: '{{code}} is already fully packed',
    },
    notReceived:
      '{{code}}: only {{value}} of {{total}} received. Receive more before packing.',
    unknown: 'Unknown code: {{code}} is not on this order',
  },
  quantity: {
    hint: 'Tap a count to type it.',
    decrease: 'One less {{code}}',
    increase: 'One more {{code}}',
    edit: '{{code}}, {{value}} / {{total}}. Type a quantity',
    label: {receive: 'Quantity received', pack: 'Quantity packed'},
    limit: {receive: 'Expected: {{max}}', pack: 'Received: {{max}}'},
    all: {receive: 'Receive all {{max}}', pack: 'Pack all {{max}}'},
    invalid: 'Type a whole number from {{min}} to {{max}}.',
    save: 'Save',
  },
  startPacking: 'Start packing',
  receiveShort_one: 'Continue with {{count}} missing',
  receiveShort_other: 'Continue with {{count}} missing',
  leftToPack_one: '{{count}} left to pack',
  leftToPack_other: '{{count}} left to pack',
  shortPack: {
    open: 'Short-pack with a reason',
    title: 'Why is it short?',
    description_one:
      '{{count}} unit goes on the receipt as short. Dispatch sees this reason.',
    description_other:
      '{{count}} units go on the receipt as short. Dispatch sees this reason.',
    presets: {
      notReceived: 'Not received',
      damaged: 'Damaged',
      wrongItem: 'Wrong item',
    },
    confirm: 'Short-pack',
  },
  confirm: {
    title: 'Ready to complete',
    shortTitle: 'Close as short-packed',
    consequence: 'Confirm closes this order and creates its receipt.',
    action: 'Confirm',
  },
  facts: {received: 'Received', packed: 'Packed', reason: 'Reason'},
};
