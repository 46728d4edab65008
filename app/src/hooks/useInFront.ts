import { createContext, use } from 'react'

export const InFrontContext = createContext(true)

/** Whether this screen is the one that the rider sees. It changes just after a tap's first frame. */
export const useInFront = () => use(InFrontContext)
