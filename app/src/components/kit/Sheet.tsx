import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react'
import { ScrollView, useWindowDimensions } from 'react-native'

import { Heading } from '@/components/kit/Heading'
import { useThemeColor } from '@/hooks/useThemeColor'

interface Props {
  open: boolean
  /** The rider dragged the sheet away or tapped beside it. */
  onClose: () => void
  title: string
  children: ReactNode
}

export const Sheet = ({ children, onClose, open, title }: Props) => {
  const sheet = useRef<TrueSheet>(null)
  const scroller = useRef<ScrollView>(null)
  const backgroundColor = useThemeColor('raised')
  const { height } = useWindowDimensions()
  // Outlives `open` by the closing animation.
  const [mounted, setMounted] = useState(open)
  if (open && !mounted) setMounted(true)

  useEffect(() => {
    // One that is closed before it has appeared reports no dismissal.
    if (!open) void sheet.current?.dismiss().then(() => setMounted(false))
  }, [open])

  // iOS leaves an unmounted sheet on screen, as when its own button deletes the row that holds it.
  useLayoutEffect(() => () => void sheet.current?.dismiss().catch(() => {}), [])

  if (!mounted) return null
  return (
    <TrueSheet
      ref={sheet}
      accessibilityOptions={{ paneTitle: title }}
      backgroundColor={backgroundColor}
      cornerRadius={24}
      detents={['auto']}
      grabber
      initialDetentIndex={0}
      onDidDismiss={() => {
        setMounted(false)
        if (open) onClose()
      }}
      scrollableRef={scroller}
    >
      <ScrollView
        ref={scroller}
        contentContainerClassName="gap-3 px-4 pt-8 pb-4"
        keyboardShouldPersistTaps="handled"
        nestedScrollEnabled
        style={{ maxHeight: height * 0.85 }}
      >
        <Heading>{title}</Heading>
        {children}
      </ScrollView>
    </TrueSheet>
  )
}
