// Signs a release with the owner's key. It is read at each build, so that no generated file holds it.
def keystore = System.getenv('ANDROID_KEYSTORE_FILE')
def password = System.getenv('ANDROID_KEYSTORE_PASSWORD')
def alias = System.getenv('ANDROID_KEY_ALIAS')

def ownersKey = android.signingConfigs.create('release')
ownersKey.storeFile = keystore ? file(keystore) : null
ownersKey.storePassword = password
ownersKey.keyAlias = alias
ownersKey.keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: password
android.buildTypes.release.signingConfig = ownersKey

gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:preReleaseBuild') && !(keystore && password && alias)) {
        throw new GradleException('A release is signed with your own key. Set ANDROID_KEYSTORE_FILE, ' +
            'ANDROID_KEYSTORE_PASSWORD and ANDROID_KEY_ALIAS, as docs/phones.md describes.')
    }
}
