export const TABS = [
  { icon: 'map', name: 'index' },
  { icon: 'train-front', name: 'trains' },
  { icon: 'route', name: 'plan' },
  { icon: 'bookmark', name: 'saved' },
  { icon: 'users', name: 'groups' },
] as const
