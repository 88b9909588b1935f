<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp"
  android:height="48dp"
  android:viewportWidth="48"
  android:viewportHeight="48">
  <path android:fillColor="#FFE98A" android:pathData="M2,24a22,22 0,1 1,44 0a22,22 0,1 1,-44 0" />
  <path
    android:pathData="M16,16h16v10l-6,6H16z M32,26h-6v6"
    android:strokeColor="#3A3108"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="2" />
</vector>
