// Expo's template signs releases with a public debug key. This signs them with the
// key in the PRECISION_KEYBOARD_* Gradle properties, or else leaves them unsigned.
def releaseSigningConfig = null

if (project.hasProperty("PRECISION_KEYBOARD_STORE_FILE")) {
    releaseSigningConfig = android.signingConfigs.create("release")
    releaseSigningConfig.storeFile = project.file(project.property("PRECISION_KEYBOARD_STORE_FILE"))
    releaseSigningConfig.storePassword = project.property("PRECISION_KEYBOARD_STORE_PASSWORD")
    releaseSigningConfig.keyAlias = project.property("PRECISION_KEYBOARD_KEY_ALIAS")
    releaseSigningConfig.keyPassword = project.property("PRECISION_KEYBOARD_KEY_PASSWORD")
}

android.buildTypes.release.signingConfig = releaseSigningConfig
