<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorPrimary">@color/accent</item>
    <item name="colorAccent">@color/accent</item>
    <item name="android:windowBackground">@color/canvas</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <!-- The app draws its own text fields, without the Material underline. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/canvas</item>
  </style>
</resources>
