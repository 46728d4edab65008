export const stop = {
  chooseGroup: 'Which route’s group?',
  code: 'Stop code {{code}}',
  connections: 'Connecting stops',
  empty: 'No services in the next 2 hours.',
  leaves: 'leaves {{time}}',
  openGroup: 'Open group',
  restriction: {
    booking: 'Booking needed',
    industrial: 'Industrial service',
    school: 'School service',
  },
  ride: '{{route}} to {{headsign}}',
  setAlert: 'Set alert',
  title: 'Stop',
  waiting: 'Waiting for the incoming {{mode}}',
} as const
