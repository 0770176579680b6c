export const alerts = {
  channelName: 'Messages and warnings',
};
