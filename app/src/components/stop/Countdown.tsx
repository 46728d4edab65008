import { createContext, use } from 'react'

/** Passes a row's countdown by the rest of the row, which changes far less often. */
export const CountdownContext = createContext<string | null>(null)

export const Countdown = () => use(CountdownContext)
