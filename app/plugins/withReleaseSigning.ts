import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins'

const APPLY = "\napply from: '../../plugins/releaseSigning.gradle'\n"

/** Expo's template signs a release with its public debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(APPLY)) gradle.modResults.contents += APPLY
    return gradle
  })

export default withReleaseSigning
