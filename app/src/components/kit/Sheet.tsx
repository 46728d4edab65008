import { TrueSheet } from '@lodev09/react-native-true-sheet'
import { useEffect, useRef, useState, type ReactNode } from 'react'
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
  const backgroundColor = useThemeColor('raised')
  const { height } = useWindowDimensions()
  // Outlives `open` by the closing animation.
  const [mounted, setMounted] = useState(open)
  if (open && !mounted) setMounted(true)

  useEffect(() => {
    if (!open) void sheet.current?.dismiss()
  }, [open])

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
    >
      <ScrollView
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
