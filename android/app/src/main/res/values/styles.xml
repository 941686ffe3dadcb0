<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The date dialog, the picker and the text cursor inherit these. -->
        <item name="colorPrimary">@color/launch_background</item>
        <item name="colorAccent">@color/accent</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="android:colorBackgroundFloating">@color/card</item>

        <!-- Fields draw their own outline, so they need no underline. -->
        <item name="android:editTextBackground">@android:color/transparent</item>

        <!-- The header is dark green in both modes. -->
        <item name="android:windowLightStatusBar">false</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>

        <!-- The window repeats the system's splash until the first screen covers it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/launch_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    </style>
</resources>
