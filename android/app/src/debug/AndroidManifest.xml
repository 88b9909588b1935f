<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Metro and a local server use plain HTTP. -->
  <application android:usesCleartextTraffic="true" />
</manifest>
