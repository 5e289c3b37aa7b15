<resources>

    <!-- From Android 12, the system draws the launch screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/page_background</item>
    </style>

</resources>
