export const settings = {
  trackingNotification: {
    title: 'Run in progress',
    description: 'Runsheet is sharing your location with dispatch.',
  },
};
