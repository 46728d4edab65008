import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { useFonts } from 'expo-font'
import { hide } from 'expo-splash-screen'
import { useEffect } from 'react'

/** Whether text can be drawn. The splash screen, which `atStart` holds, stays until then. */
export const useAppFonts = () => {
  const [loaded, error] = useFonts({
    'Inter-Medium': Inter_500Medium,
    'Inter-Regular': Inter_400Regular,
    'Inter-SemiBold': Inter_600SemiBold,
  })
  const ready = loaded || error !== null

  useEffect(() => {
    if (ready) hide()
  }, [ready])
  return ready
}
