export const BADGES = {
  confirmed: { label: 'Confirmed', tone: 'green', icon: 'checkmark-circle' },
  disputed: { label: 'Disputed', tone: 'redText', icon: 'flag' },
  ourTurn: { label: 'Your turn', tone: 'yellow', icon: 'time-outline' },
  theirTurn: { label: 'Waiting', tone: 'secondary', icon: 'hourglass-outline' },
  unsigned: { label: 'Not signed', tone: 'secondary' },
} as const;
