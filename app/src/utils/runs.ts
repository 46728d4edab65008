export interface Run {
  tripId: string
  serviceDate: string
}

export const runKey = ({ serviceDate, tripId }: Run) => `${tripId} ${serviceDate}`
