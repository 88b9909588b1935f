<!-- Generated from assets/icon.svg by npm run build:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="76"
  android:viewportHeight="76">
  <group android:translateX="-10" android:translateY="-10">
    <path
      android:pathData="M38 62C30 38 46 18 72 16c4 24-6 44-28 48z"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="4.5"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M41 64c5-14 11-24 21-36"
      android:strokeColor="#FFFFFF"
      android:strokeWidth="4.5"
      android:strokeLineCap="round"
      android:strokeLineJoin="round" />
    <path
      android:pathData="M18 53a5 5 0 0 1 6.5-4.8L48 57l23.5-8.8A5 5 0 0 1 78 53v19a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8z"
      android:fillColor="#FFFFFF" />
  </group>
</vector>
