export const settings = {
  title: 'Settings',
  version: 'Runsheet {{version}} ({{build}})',
  archives_one:
    'Another driver has unsent work saved on this phone. It uploads when they sign in here again.',
  archives_other:
    '{{count}} other drivers have unsent work saved on this phone. It uploads when they sign in here again.',
  location: {
    title: 'Location sharing',
    sharing: 'On during your run',
    sharedAt: 'On during your run · {{time}}',
    idle: 'Off until you start a run',
    requestable: 'Off – tap to allow location',
    blocked: 'Off – tap to allow it in phone Settings',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {title: 'Language', system: 'System', en: 'English', es: 'Español'},
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    description: 'You need a connection to sign in again.',
    pending_one:
      '1 upload is pending. It stays on this phone and is sent only after you sign in here again.',
    pending_other:
      '{{count}} uploads are pending. They stay on this phone and are sent only after you sign in here again.',
    runInProgress:
      'Your run keeps its clock going, but location sharing stops.',
  },
  trackingNotification: {
    title: 'Run in progress',
    description: 'Runsheet is sharing your location with dispatch.',
  },
};
