export const trains = {} as const
