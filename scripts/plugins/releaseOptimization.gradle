// Expo's template uses proguard-android.txt, which turns R8's optimizer off.
android.buildTypes.release.setProguardFiles([
    android.getDefaultProguardFile("proguard-android-optimize.txt"),
    project.file("proguard-rules.pro"),
])
