import { View } from 'react-native'

/** Translucent, so that it suits the page and a tinted card alike. */
export const Divider = () => <View className="bg-ink h-px opacity-10" />
