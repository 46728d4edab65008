import { View } from 'react-native'

/** A phone lifts a sheet's content out of this view, whose style would keep every touch from it. */
const SheetHost = ({ children }) => <View>{children}</View>

export default SheetHost
