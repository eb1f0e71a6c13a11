export const common = {
  appName: 'Runsheet',
  back: 'Back',
  close: 'Close',
  continue: 'Continue',
  done: 'Done',
  retry: 'Try again',
  loading: 'Loading',
  openSettings: 'Open Settings',
  saveFailed: "Couldn't save that. Free up space on the phone and try again.",
  pieceCount_one: '{{count}} piece',
  pieceCount_other: '{{count}} pieces',
  stepPosition: 'Step {{position}} of {{total}}',
  reason: {
    details: 'Add details',
    required: 'Choose a reason or type at least {{minimum}} characters.',
    tooLong: 'Shorten the reason to {{maximum}} characters.',
  },
  tabs: {
    Manifest: 'Manifest',
    PackingOrders: 'Packing Orders',
    Receipts: 'Receipts',
    Settings: 'Settings',
  },
  failure: {
    startupTitle: "Runsheet couldn't start",
    signInAgain: 'Sign in again',
    crashTitle: 'Something went wrong',
    description:
      'Your saved work is still on this phone. If this keeps happening, check that the phone has free space and tell your dispatcher.',
  },
};
