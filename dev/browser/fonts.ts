import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Asset } from 'expo-asset'

const FILES = {
  'Inter-Medium': Inter_500Medium,
  'Inter-Regular': Inter_400Regular,
  'Inter-SemiBold': Inter_600SemiBold,
}

/** Gives the page the fonts that are built into the app on a phone. */
export const loadFonts = () =>
  Promise.all(
    Object.entries(FILES).map(async ([family, file]) => {
      const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`)
      document.fonts.add(await face.load())
    }),
  )
