name: Build apps

on:
  workflow_dispatch:

permissions:
  contents: read

jobs:
  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci

      # The debug key makes the APK installable for the device checks. Google Play rejects it.
      - name: Build a release APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_YOHASHIRA_UPLOAD_STORE_FILE: ${{ github.workspace }}/android/app/debug.keystore
          ORG_GRADLE_PROJECT_YOHASHIRA_UPLOAD_STORE_PASSWORD: android
          ORG_GRADLE_PROJECT_YOHASHIRA_UPLOAD_KEY_ALIAS: androiddebugkey
          ORG_GRADLE_PROJECT_YOHASHIRA_UPLOAD_KEY_PASSWORD: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a --no-daemon

      # LOG_MESSAGE is the constant of a Log.d call in the method that also logs the report's HTML.
      - name: Check that R8 removed the PDF library's debug logging
        env:
          LOG_MESSAGE: 'Converting HTML to PDF:'
        run: |
          grep --recursive --quiet "$LOG_MESSAGE" node_modules/react-native-html-to-pdf/android/src
          unzip -q android/app/build/outputs/apk/release/app-release.apk 'classes*.dex' -d "$RUNNER_TEMP/dex"
          if grep --recursive --quiet "$LOG_MESSAGE" "$RUNNER_TEMP/dex"; then
            echo "::error::The APK logs report HTML. See android/app/proguard-rules.pro."
            exit 1
          fi

      - uses: actions/upload-artifact@v6
        with:
          name: yohashira-android
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios:
    runs-on: macos-26
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
      - run: npm ci

      - name: Install pods
        working-directory: ios
        run: bundle exec pod install

      - name: Build a release app for the simulator
        run: |
          xcodebuild build -quiet \
            -workspace ios/Yohashira.xcworkspace -scheme Yohashira -configuration Release \
            -destination 'generic/platform=iOS Simulator' -derivedDataPath "$RUNNER_TEMP/ios" \
            ARCHS=arm64 CODE_SIGNING_ALLOWED=NO

      # An artifact does not keep file permissions.
      - name: Archive the app
        run: tar -czf Yohashira.app.tar.gz -C "$RUNNER_TEMP/ios/Build/Products/Release-iphonesimulator" Yohashira.app

      - uses: actions/upload-artifact@v6
        with:
          name: yohashira-ios-simulator
          path: Yohashira.app.tar.gz
          if-no-files-found: error
