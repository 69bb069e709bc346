// Compiles the input method into the app. Paths are relative to android/app.
android {
    sourceSets {
        main {
            java.srcDir "../../native/android/engine"
            java.srcDir "../../native/android/controller"
            java.srcDir "../../native/android/platform"
            res.srcDir "../../native/android/res"
        }
    }
}

dependencies {
    implementation project(":keyboard-bridge")
    // Provides ExploreByTouchHelper, for TalkBack.
    implementation "androidx.customview:customview:1.1.0"
}
