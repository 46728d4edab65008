import type { RouteStop } from '@halfpast/contract/routeMap'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cn } from 'tailwind-variants'

interface LineProps {
  above: boolean
  below: boolean
  className: string
}

const Line = ({ above, below, className }: LineProps) => (
  <View
    className={cn(
      'bg-route absolute w-1',
      above ? 'top-0' : 'top-1/2',
      below ? 'bottom-0' : 'bottom-1/2',
      className,
    )}
  />
)

interface Props {
  stops: RouteStop[]
  index: number
  /** The vehicles at the stop or coming to it, which take the place of its ring. */
  marks: ReactNode[]
}

/** One row's piece of the route's line. A branch has a paler line beside the main one. */
export const Way = ({ index, marks, stops }: Props) => {
  const branches = stops.map(({ branch }) => branch)
  const own = branches[index]

  return (
    <View className={cn('items-center justify-center', own === 0 ? 'w-11' : 'w-16 pl-5')}>
      <Line
        above={index > branches.indexOf(0) && index <= branches.lastIndexOf(0)}
        below={index >= branches.indexOf(0) && index < branches.lastIndexOf(0)}
        className="left-5"
      />
      {own !== 0 && (
        <Line
          above={branches[index - 1] === own}
          below={branches[index + 1] === own}
          className="left-10 opacity-50"
        />
      )}
      {marks.length > 0 ? (
        marks
      ) : (
        <View className="border-route bg-canvas size-3.5 rounded-full border-[3px]" />
      )}
    </View>
  )
}
