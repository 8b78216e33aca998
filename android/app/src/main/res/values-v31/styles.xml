<resources>
    <!-- From Android 12 the system draws the launch screen. -->
    <style name="AppTheme" parent="BaseAppTheme">
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowSplashScreenBackground">@color/background</item>
    </style>
</resources>
