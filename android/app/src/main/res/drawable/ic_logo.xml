<!-- Generated from assets/icon.svg by npm run build:icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <group android:translateX="0" android:translateY="0">
    <path
      android:pathData="M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22h-52a22 22 0 0 1 -22 -22v-52a22 22 0 0 1 22 -22z"
      android:fillColor="#2C6A4D" />
    <path
      android:pathData="M38 62C30 38 46 18 72 16c4 24-6 44-28 48z"
      android:fillColor="#FFE98A" />
    <path
      android:pathData="M41 64c5-14 11-24 21-36"
      android:strokeColor="#2C6A4D"
      android:strokeWidth="3"
      android:strokeLineCap="round" />
    <path
      android:pathData="M18 53a5 5 0 0 1 6.5-4.8L48 57l23.5-8.8A5 5 0 0 1 78 53v19a8 8 0 0 1-8 8H26a8 8 0 0 1-8-8z"
      android:fillColor="#FAF8F3" />
  </group>
</vector>
